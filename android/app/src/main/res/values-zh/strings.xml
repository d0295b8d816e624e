<resources>
    <string name="app_name">晨档</string>
</resources>
