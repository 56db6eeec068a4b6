<resources>
    <string name="app_name">Maintenance</string>
</resources>
