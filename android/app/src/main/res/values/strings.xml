<resources>
    <string name="app_name">Voral</string>
</resources>
