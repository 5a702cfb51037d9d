<resources>
  <string name="shortcut_hud">Iniciar HUD</string>
  <string name="shortcut_home">Ir a casa</string>
  <string name="shortcut_work">Ir al trabajo</string>
  <string name="app_name">Windshield HUD</string>
</resources>