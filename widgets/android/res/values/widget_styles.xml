<?xml version="1.0" encoding="utf-8"?>
<resources>
  <dimen name="widget_corner_radius">20dp</dimen>

  <style name="WidgetContent">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">match_parent</item>
    <item name="android:orientation">vertical</item>
    <item name="android:padding">14dp</item>
  </style>

  <style name="WidgetRow">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:baselineAligned">false</item>
    <item name="android:orientation">horizontal</item>
  </style>

  <style name="WidgetChart">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">0dp</item>
    <item name="android:layout_marginTop">8dp</item>
    <item name="android:layout_weight">1</item>
    <item name="android:scaleType">fitCenter</item>
  </style>

  <style name="WidgetIcon">
    <item name="android:layout_width">38dp</item>
    <item name="android:layout_height">38dp</item>
  </style>

  <style name="WidgetText">
    <item name="android:layout_width">wrap_content</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:ellipsize">end</item>
    <item name="android:fontFamily">sans-serif-medium</item>
    <item name="android:fontFeatureSettings">tnum</item>
    <item name="android:maxLines">1</item>
    <item name="android:textColor">@color/widget_secondary</item>
    <item name="android:textSize">12sp</item>
  </style>

  <!-- Shrinks to fit on Android 8 and later. Auto-sizing needs a fixed width and height. -->
  <style name="WidgetText.AutoSized">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">16sp</item>
    <item name="android:autoSizeMaxTextSize">12sp</item>
    <item name="android:autoSizeMinTextSize">7sp</item>
    <item name="android:autoSizeTextType">uniform</item>
    <item name="android:ellipsize">none</item>
    <item name="android:gravity">center_vertical</item>
    <item name="android:includeFontPadding">false</item>
  </style>

  <style name="WidgetText.AutoSized.Readout">
    <item name="android:layout_height">44dp</item>
    <item name="android:autoSizeMaxTextSize">36sp</item>
    <item name="android:fontFamily">sans-serif-black</item>
    <item name="android:textColor">@color/widget_text</item>
    <item name="android:textSize">28sp</item>
  </style>
</resources>
