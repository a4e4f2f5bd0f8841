<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <group android:translateX="256" android:translateY="256">
        <path android:pathData="M-256,-256 h1536 v1536 h-1536 Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startX="307"
                    android:startY="0"
                    android:endX="717"
                    android:endY="1024"
                    android:startColor="#FF5C86"
                    android:endColor="#D6194F" />
            </aapt:attr>
        </path>
    </group>
</vector>
