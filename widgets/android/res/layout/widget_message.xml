<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  style="@style/WidgetContent">

  <ImageView
    android:id="@+id/widget_message_icon"
    style="@style/WidgetIcon"
    android:src="@drawable/widget_logo" />

  <TextView
    android:id="@+id/widget_message_text"
    style="@style/WidgetText.AutoSized"
    android:layout_height="match_parent"
    android:autoSizeMaxTextSize="13sp"
    android:gravity="bottom"
    android:maxLines="4"
    android:text="@string/widget_no_prices" />
</LinearLayout>
