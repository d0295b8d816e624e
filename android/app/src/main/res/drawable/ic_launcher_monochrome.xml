<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="25.2" android:translateY="22.7" android:scaleX="1.2" android:scaleY="1.2">
        <path android:fillColor="#FFFFFF" android:pathData="M12 21a12 12 0 0 1 24 0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M9 24h6.9l-2.5 11a4.7 4.7 0 0 1-9.4 0zM17.1 24h6.3v11a4.4 4.7 0 0 1-8.8 0zM24.6 24h6.3l2.5 11a4.4 4.7 0 0 1-8.8 0zM32.1 24H39l5 11a4.7 4.7 0 0 1-9.4 0z" />
    </group>
</vector>
