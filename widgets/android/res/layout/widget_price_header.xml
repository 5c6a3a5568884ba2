<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="wrap_content"
  android:orientation="vertical">

  <TextView
    android:id="@+id/widget_headline"
    style="@style/WidgetText.AutoSized" />

  <TextView
    android:id="@+id/widget_readout"
    style="@style/WidgetText.AutoSized.Readout" />

  <TextView
    android:id="@+id/widget_tariff"
    style="@style/WidgetText.AutoSized"
    android:textColor="@color/widget_accent" />
</LinearLayout>
