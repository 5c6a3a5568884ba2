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
    android:strokeColor="@color/widget_medium"
    android:strokeLineCap="round"
    android:strokeWidth="6" />
  <path
    android:pathData="M25,42 h44"
    android:strokeColor="@color/widget_text"
    android:strokeLineCap="round"
    android:strokeWidth="20" />
  <path
    android:pathData="M18,64 h70"
    android:strokeColor="@color/widget_accent"
    android:strokeLineCap="round"
    android:strokeWidth="6" />
  <path
    android:pathData="M23,140 v-20 M96,140 v-24 M114,140 v-18 M133,140 v-14 M187,140 v-14 M242,140 v-16"
    android:strokeColor="@color/widget_medium"
    android:strokeLineCap="round"
    android:strokeWidth="12" />
  <path
    android:pathData="M41,140 v-30 M60,140 v-40 M78,140 v-34 M206,140 v-28 M224,140 v-26"
    android:strokeColor="@color/widget_expensive"
    android:strokeLineCap="round"
    android:strokeWidth="12" />
  <path
    android:pathData="M151,140 v-8 M169,140 v-6 M260,140 v-6 M279,140 v-2 M297,140 v-4"
    android:strokeColor="@color/widget_cheap"
    android:strokeLineCap="round"
    android:strokeWidth="12" />
</vector>
