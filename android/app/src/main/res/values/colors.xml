<resources>
  <color name="splashscreen_background">#070B0D</color>
  <color name="iconBackground">#070B0D</color>
  <color name="colorPrimary">#023c69</color>
</resources>