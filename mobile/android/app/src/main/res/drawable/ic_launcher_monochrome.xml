<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M54.00,42.80L54.00,28.80M47.84,31.04L54.00,36.64L60.16,31.04M63.70,48.40L75.82,41.40M70.80,37.19L69.03,45.32L76.96,47.85M63.70,59.60L75.82,66.60M76.96,60.15L69.03,62.68L70.80,70.81M54.00,65.20L54.00,79.20M60.16,76.96L54.00,71.36L47.84,76.96M44.30,59.60L32.18,66.60M37.20,70.81L38.97,62.68L31.04,60.15M44.30,48.40L32.18,41.40M31.04,47.85L38.97,45.32L37.20,37.19M43.36,54.00a10.64,10.64 0 1,0 21.28,0a10.64,10.64 0 1,0 -21.28,0M49.46,54.50L52.49,57.53L58.54,50.47"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.8" />
</vector>
