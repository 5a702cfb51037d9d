<resources>
  <string name="shortcut_hud">HUD starten</string>
  <string name="shortcut_home">Nach Hause</string>
  <string name="shortcut_work">Zur Arbeit</string>
  <string name="app_name">Windshield HUD</string>
</resources>