<resources>
  <string name="shortcut_hud">Iniciar HUD</string>
  <string name="shortcut_home">Ir para casa</string>
  <string name="shortcut_work">Ir ao trabalho</string>
  <string name="app_name">Windshield HUD</string>
</resources>