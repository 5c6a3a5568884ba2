<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  style="@style/WidgetContent">

  <LinearLayout style="@style/WidgetRow">

    <include
      layout="@layout/widget_price_header"
      android:layout_width="0dp"
      android:layout_height="wrap_content"
      android:layout_weight="1" />

    <TextView
      android:id="@+id/widget_zone_name"
      style="@style/WidgetText"
      android:maxWidth="140dp" />
  </LinearLayout>

  <ImageView
    android:id="@+id/widget_chart"
    style="@style/WidgetChart" />

  <LinearLayout
    style="@style/WidgetRow"
    android:layout_marginTop="12dp"
    android:gravity="center_vertical">

    <ImageView
      style="@style/WidgetIcon"
      android:src="@drawable/widget_icon_clock" />

    <LinearLayout
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:layout_marginStart="12dp"
      android:orientation="vertical">

      <TextView
        android:id="@+id/widget_window_title"
        style="@style/WidgetText.AutoSized"
        android:layout_height="20sp"
        android:autoSizeMaxTextSize="15sp"
        android:textColor="@color/widget_text" />

      <TextView
        android:id="@+id/widget_window_detail"
        style="@style/WidgetText.AutoSized"
        android:layout_height="18sp"
        android:autoSizeMaxTextSize="13sp" />
    </LinearLayout>
  </LinearLayout>
</LinearLayout>
