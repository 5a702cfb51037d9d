<resources>
  <string name="shortcut_hud">HUD 시작</string>
  <string name="shortcut_home">집으로 안내</string>
  <string name="shortcut_work">회사로 안내</string>
  <string name="app_name">윈드실드 HUD</string>
</resources>