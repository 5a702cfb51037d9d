<resources>
  <string name="shortcut_hud">启动抬显</string>
  <string name="shortcut_home">导航回家</string>
  <string name="shortcut_work">导航去公司</string>
  <string name="app_name">风挡抬显</string>
</resources>