<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <group android:translateX="256" android:translateY="256">
        <path android:pathData="M328,784 h368 l200,240 H128 Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startX="0"
                    android:startY="784"
                    android:endX="0"
                    android:endY="1024"
                    android:startColor="#80FFFFFF"
                    android:endColor="#00FFFFFF" />
            </aapt:attr>
        </path>
        <path android:fillColor="#8CA80E3E" android:pathData="M320,784 V452 a192,192 0 0 1 384,0 v332 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M244,784 V452 a268,268 0 0 1 536,0 v332 h-84 V452 a184,184 0 0 0 -368,0 v332 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M424,442 v196 c0,16 17,25 30,17 l166,-98 c13,-8 13,-26 0,-34 L454,425 c-13,-8 -30,1 -30,17 Z" />
    </group>
</vector>
