<resources>
  <string name="shortcut_hud">HUDを開始</string>
  <string name="shortcut_home">自宅へ案内</string>
  <string name="shortcut_work">職場へ案内</string>
  <string name="app_name">フロントガラスHUD</string>
</resources>