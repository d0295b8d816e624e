<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp" android:height="288dp"
    android:viewportWidth="288" android:viewportHeight="288">
    <group android:translateX="96" android:translateY="96" android:scaleX="2" android:scaleY="2">
        <path android:fillColor="#FFB547" android:pathData="M12 21a12 12 0 0 1 24 0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M9 24h30l5 11a5 5 0 0 1-10 0 5 5 0 0 1-10 0 5 5 0 0 1-10 0 5 5 0 0 1-10 0z" />
        <path android:fillColor="#9DB7CC" android:pathData="M16.5 24H24v11a5 5 0 0 1-10 0zM31.5 24H39l5 11a5 5 0 0 1-10 0z" />
    </group>
</vector>
