<resources>
  <string name="shortcut_hud">Démarrer le HUD</string>
  <string name="shortcut_home">Aller à la maison</string>
  <string name="shortcut_work">Aller au travail</string>
  <string name="app_name">Windshield HUD</string>
</resources>