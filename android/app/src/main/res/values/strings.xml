<resources>
    <string name="app_name">Ebba</string>
</resources>
