<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  style="@style/WidgetContent">

  <LinearLayout style="@style/WidgetRow">

    <include
      layout="@layout/widget_price_header"
      android:layout_width="0dp"
      android:layout_height="wrap_content"
      android:layout_weight="1" />

    <LinearLayout
      android:layout_width="0dp"
      android:layout_height="wrap_content"
      android:layout_marginStart="8dp"
      android:layout_weight="1"
      android:orientation="vertical">

      <TextView
        android:id="@+id/widget_window_label"
        style="@style/WidgetText.AutoSized"
        android:gravity="end|center_vertical" />

      <TextView
        android:id="@+id/widget_window_text"
        style="@style/WidgetText.AutoSized"
        android:layout_height="20sp"
        android:autoSizeMaxTextSize="15sp"
        android:gravity="end|center_vertical"
        android:textColor="@color/widget_cheap"
        android:textStyle="bold" />
    </LinearLayout>
  </LinearLayout>

  <ImageView
    android:id="@+id/widget_chart"
    style="@style/WidgetChart" />
</LinearLayout>
