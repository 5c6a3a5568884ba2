<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  style="@style/WidgetContent">

  <TextView
    android:id="@+id/widget_headline"
    style="@style/WidgetText.AutoSized" />

  <TextView
    android:id="@+id/widget_readout"
    style="@style/WidgetText.AutoSized.Readout"
    android:textColor="@color/widget_solar" />

  <ImageView
    android:id="@+id/widget_chart"
    style="@style/WidgetChart" />
</LinearLayout>
