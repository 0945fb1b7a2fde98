<?xml version="1.0" encoding="utf-8"?>
<!--
    Android 12 and later. RKStorage is AsyncStorage's database. notifee's database stays behind,
    because it would list triggers that the new phone has not scheduled.
-->
<data-extraction-rules>
    <!-- Three imported sounds can exceed the 25 MB quota, which cancels the whole backup. -->
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="database" path="RKStorage" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="RKStorage" />
        <include domain="file" path="sounds" />
    </device-transfer>
</data-extraction-rules>
