<?xml version="1.0" encoding="utf-8"?>
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_recommended_description"
    android:initialLayout="@layout/widget_loading"
    android:minWidth="130dp"
    android:minHeight="110dp"
    android:minResizeWidth="130dp"
    android:minResizeHeight="110dp"
    android:previewImage="@drawable/widget_recommended_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="2"
    android:targetCellHeight="2"
    android:updatePeriodMillis="3600000"
    android:widgetCategory="home_screen" />
