<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M35,54 A19,19 0 0 1 54,35"
        android:strokeAlpha="0.14"
        android:strokeColor="@color/accent_text"
        android:strokeWidth="9" />
    <path
        android:pathData="M54,35 A19,19 0 1 1 35,54"
        android:strokeColor="@color/accent_text"
        android:strokeLineCap="round"
        android:strokeWidth="9" />
</vector>
