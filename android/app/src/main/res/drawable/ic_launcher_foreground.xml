<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/app-icon.svg, whose 1024 units fill the visible 72 dp of the layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <group android:translateX="256" android:translateY="256">
        <path
            android:pathData="M232 372C262 296 296 268 322 300S352 400 392 372S430 316 486 332C510 340 540 340 580 340"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="84"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M372 524H692"
            android:strokeColor="#BFDBFE"
            android:strokeWidth="84"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M532 700H792"
            android:strokeColor="#93C5FD"
            android:strokeWidth="84"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
