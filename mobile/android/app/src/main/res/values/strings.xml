<resources>
    <string name="app_name">Glimmerlane</string>
</resources>
