<resources>
    <color name="primary">#6FCF85</color>
    <color name="background_top">#0F172A</color>
</resources>
