<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12.00,12.00L12.00,2.10M9.58,2.98L12.00,5.18L14.42,2.98M12.00,12.00L20.57,7.05M18.60,5.39L17.91,8.59L21.02,9.59M12.00,12.00L20.57,16.95M21.02,14.41L17.91,15.41L18.60,18.61M12.00,12.00L12.00,21.90M14.42,21.02L12.00,18.82L9.58,21.02M12.00,12.00L3.43,16.95M5.40,18.61L6.09,15.41L2.98,14.41M12.00,12.00L3.43,7.05M2.98,9.59L6.09,8.59L5.40,5.39"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.7" />
</vector>
