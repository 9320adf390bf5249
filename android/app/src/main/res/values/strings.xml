<resources>
    <string name="app_name">Jotline</string>
</resources>
