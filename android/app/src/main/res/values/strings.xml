<resources>
    <string name="app_name">Dawnstall</string>
</resources>
