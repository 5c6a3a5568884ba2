<?xml version="1.0" encoding="utf-8"?>
<!-- The Lucide icon "lock" (ISC licence) on a tinted square. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="38dp"
  android:height="38dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path
    android:fillAlpha="@dimen/widget_opacity_tint"
    android:fillColor="@color/widget_accent"
    android:pathData="M15,0 h18 a15,15 0 0 1 15,15 v18 a15,15 0 0 1 -15,15 h-18 a15,15 0 0 1 -15,-15 v-18 a15,15 0 0 1 15,-15 z" />
  <group
    android:translateX="12"
    android:translateY="12">
    <path
      android:pathData="M5,11 h14 a2,2 0 0 1 2,2 v7 a2,2 0 0 1 -2,2 h-14 a2,2 0 0 1 -2,-2 v-7 a2,2 0 0 1 2,-2 z M7,11 V7 a5,5 0 0 1 10,0 v4"
      android:strokeColor="@color/widget_accent"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="2" />
  </group>
</vector>
