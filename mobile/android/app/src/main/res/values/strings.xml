<resources>
    <string name="app_name">Frostcall</string>
</resources>
