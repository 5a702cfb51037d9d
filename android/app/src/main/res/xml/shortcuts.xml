<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut android:shortcutId="hud" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/shortcut_hud">
    <intent android:action="android.intent.action.VIEW" android:data="windshieldhud://hud" android:targetPackage="app.windshieldhud" android:targetClass="app.windshieldhud.device.LinkActivity"/>
  </shortcut>
  <shortcut android:shortcutId="home" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/shortcut_home">
    <intent android:action="android.intent.action.VIEW" android:data="windshieldhud://drive?to=home" android:targetPackage="app.windshieldhud" android:targetClass="app.windshieldhud.device.LinkActivity"/>
  </shortcut>
  <shortcut android:shortcutId="work" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/shortcut_work">
    <intent android:action="android.intent.action.VIEW" android:data="windshieldhud://drive?to=work" android:targetPackage="app.windshieldhud" android:targetClass="app.windshieldhud.device.LinkActivity"/>
  </shortcut>
</shortcuts>