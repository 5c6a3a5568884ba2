<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  style="@style/WidgetContent">

  <LinearLayout
    style="@style/WidgetRow"
    android:gravity="center_vertical">

    <TextView
      android:id="@+id/widget_headline"
      style="@style/WidgetText"
      android:layout_width="0dp"
      android:layout_marginEnd="8dp"
      android:layout_weight="1"
      android:maxLines="2" />

    <TextView
      android:id="@+id/widget_readout"
      style="@style/WidgetText"
      android:fontFamily="sans-serif-black"
      android:textColor="@color/widget_solar"
      android:textSize="20sp" />
  </LinearLayout>

  <ImageView
    android:id="@+id/widget_chart"
    style="@style/WidgetChart" />
</LinearLayout>
