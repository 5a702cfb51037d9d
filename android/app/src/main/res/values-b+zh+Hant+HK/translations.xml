<resources>
  <string name="shortcut_hud">啟動抬顯</string>
  <string name="shortcut_home">導航回家</string>
  <string name="shortcut_work">導航到公司</string>
  <string name="app_name">擋風玻璃抬顯</string>
</resources>