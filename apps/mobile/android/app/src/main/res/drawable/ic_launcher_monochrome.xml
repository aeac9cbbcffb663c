<?xml version="1.0" encoding="utf-8"?>
<!-- The one-colour mark for themed icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:scaleX="0.46" android:scaleY="0.46" android:translateX="26.9" android:translateY="23.2">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M8 64H23.3A48 48 0 0 0 69.9 89.9A48 48 0 0 0 56 52.1V44L46 20L76 24A20 20 0 0 1 96 44V64A44 44 0 0 1 52 108H8L26 86Z M78.4 42a3.6 3.6 0 1 0 7.2 0a3.6 3.6 0 1 0 -7.2 0Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M95 38L114 45L95 52Z M22 42A44 44 0 0 1 66 86A44 44 0 0 1 22 42Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M14 42a8 8 0 1 0 16 0a8 8 0 1 0 -16 0Z" />
  </group>
</vector>
