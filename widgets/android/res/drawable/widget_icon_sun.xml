<?xml version="1.0" encoding="utf-8"?>
<!-- The Lucide icon "sun" (ISC licence) on a tinted square. -->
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
      android:pathData="M8,12 a4,4 0 1 1 8,0 a4,4 0 1 1 -8,0 z M12,2 v2 M12,20 v2 M2,12 h2 M20,12 h2 M4.93,4.93 l1.41,1.41 M17.66,17.66 l1.41,1.41 M6.34,17.66 l-1.41,1.41 M19.07,4.93 l-1.41,1.41"
      android:strokeColor="@color/widget_accent"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="2" />
  </group>
</vector>
