<resources>
  <string name="shortcut_hud">Start HUD</string>
  <string name="shortcut_home">Drive Home</string>
  <string name="shortcut_work">Drive to Work</string>
</resources>