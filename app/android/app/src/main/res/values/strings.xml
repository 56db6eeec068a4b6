<resources>
    <string name="app_name">MachineMaintenance</string>
</resources>
