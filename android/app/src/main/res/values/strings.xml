<resources>
    <string name="app_name">Weekglass</string>
</resources>
