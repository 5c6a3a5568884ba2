<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  style="@style/WidgetContent">

  <include layout="@layout/widget_price_header" />

  <ImageView
    android:id="@+id/widget_chart"
    style="@style/WidgetChart" />
</LinearLayout>
