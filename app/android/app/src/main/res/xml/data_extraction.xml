<data-extraction-rules>
    <!-- allowBackup="false" stops cloud backups, but from Android 12 not the copy to a new phone. -->
    <device-transfer>
        <exclude domain="root" />
        <exclude domain="file" />
        <exclude domain="database" />
        <exclude domain="sharedpref" />
    </device-transfer>
</data-extraction-rules>
