<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="25.2" android:translateY="22.7" android:scaleX="1.2" android:scaleY="1.2">
        <path android:fillColor="#FFB547" android:pathData="M12 21a12 12 0 0 1 24 0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M9 24h30l5 11a5 5 0 0 1-10 0 5 5 0 0 1-10 0 5 5 0 0 1-10 0 5 5 0 0 1-10 0z" />
        <path android:fillColor="#9DB7CC" android:pathData="M16.5 24H24v11a5 5 0 0 1-10 0zM31.5 24H39l5 11a5 5 0 0 1-10 0z" />
    </group>
</vector>
