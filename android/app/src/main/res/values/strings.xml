<resources>
    <string name="app_name">Earmark</string>
</resources>
