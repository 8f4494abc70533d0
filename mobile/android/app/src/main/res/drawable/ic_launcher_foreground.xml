<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M54.00,54.00L54.00,28.80M47.84,31.04L54.00,36.64L60.16,31.04M54.00,54.00L75.82,41.40M70.80,37.19L69.03,45.32L76.96,47.85M54.00,54.00L75.82,66.60M76.96,60.15L69.03,62.68L70.80,70.81M54.00,54.00L54.00,79.20M60.16,76.96L54.00,71.36L47.84,76.96M54.00,54.00L32.18,66.60M37.20,70.81L38.97,62.68L31.04,60.15M54.00,54.00L32.18,41.40M31.04,47.85L38.97,45.32L37.20,37.19"
        android:strokeColor="#BFDBFE"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.4" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M42.80,54.00a11.20,11.20 0 1,0 22.40,0a11.20,11.20 0 1,0 -22.40,0" />
    <path
        android:pathData="M48.96,54.56L52.32,57.92L59.04,50.08"
        android:strokeColor="#2563EB"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.4" />
</vector>
