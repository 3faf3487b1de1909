<resources>
    <string name="app_name">Roundcall</string>
</resources>
