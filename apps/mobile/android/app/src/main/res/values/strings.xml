<resources>
    <string name="app_name">Waxwing</string>
</resources>
