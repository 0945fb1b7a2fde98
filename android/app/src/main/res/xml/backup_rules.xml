<?xml version="1.0" encoding="utf-8"?>
<!-- The rules of data_extraction_rules.xml in the format of Android 11 and earlier. -->
<full-backup-content>
    <include domain="database" path="RKStorage" requireFlags="clientSideEncryption" />
    <include domain="database" path="RKStorage" requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="sounds" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
