<?xml version="1.0" encoding="utf-8"?>
<!-- Shown until JavaScript first draws the widget. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background">

    <ImageView
        android:layout_width="32dp"
        android:layout_height="32dp"
        android:layout_gravity="center"
        android:contentDescription="@string/widget_loading"
        android:src="@drawable/ic_notification"
        android:tint="@color/secondary_text"
        tools:ignore="UseAppTint" />
</FrameLayout>
