<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="720"
    android:viewportHeight="720">
    <group android:translateX="-152" android:translateY="-124">
        <path android:fillColor="#FFFFFF" android:pathData="M244,784 V452 a268,268 0 0 1 536,0 v332 h-84 V452 a184,184 0 0 0 -368,0 v332 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M424,442 v196 c0,16 17,25 30,17 l166,-98 c13,-8 13,-26 0,-34 L454,425 c-13,-8 -30,1 -30,17 Z" />
    </group>
</vector>
