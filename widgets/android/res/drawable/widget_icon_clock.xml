<?xml version="1.0" encoding="utf-8"?>
<!-- The Lucide icon "clock" (ISC licence) on a tinted square. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="38dp"
  android:height="38dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path
    android:fillAlpha="@dimen/widget_opacity_tint"
    android:fillColor="@color/widget_cheap"
    android:pathData="M15,0 h18 a15,15 0 0 1 15,15 v18 a15,15 0 0 1 -15,15 h-18 a15,15 0 0 1 -15,-15 v-18 a15,15 0 0 1 15,-15 z" />
  <group
    android:translateX="12"
    android:translateY="12">
    <path
      android:pathData="M2,12 a10,10 0 1 1 20,0 a10,10 0 1 1 -20,0 z M12,6 v6 l4,2"
      android:strokeColor="@color/widget_cheap"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="2" />
  </group>
</vector>
