<resources>
  <string name="app_name">Piano Sheet Music</string>
</resources>