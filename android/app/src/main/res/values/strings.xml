<resources>
    <string name="app_name">On the Dot</string>
</resources>
