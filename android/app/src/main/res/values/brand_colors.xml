<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="bootsplash_background">#14472A</color>
</resources>
