<?xml version="1.0" encoding="utf-8"?>
<!-- The launcher's widget picker shows this schematic. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="320dp"
  android:height="160dp"
  android:viewportWidth="320"
  android:viewportHeight="160">
  <path
    android:fillColor="@color/widget_surface"
    android:pathData="M20,0 h280 a20,20 0 0 1 20,20 v120 a20,20 0 0 1 -20,20 h-280 a20,20 0 0 1 -20,-20 v-120 a20,20 0 0 1 20,-20 z" />
  <path
    android:pathData="M18,20 h56"
    android:strokeColor="@color/widget_secondary"
    android:strokeLineCap="round"
    android:strokeWidth="6" />
  <path
    android:pathData="M25,42 h44"
    android:strokeColor="@color/widget_solar"
    android:strokeLineCap="round"
    android:strokeWidth="20" />
  <path
    android:pathData="M35,135 v-52 M77,135 v-40 M118,135 v-28 M160,135 v-44 M202,135 v-48 M243,135 v-34 M285,135 v-38"
    android:strokeColor="@color/widget_solar"
    android:strokeLineCap="round"
    android:strokeWidth="22" />
</vector>
