<?xml version="1.0" encoding="utf-8"?>
<!-- The launcher's widget picker shows this schematic. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="320dp"
  android:height="320dp"
  android:viewportWidth="320"
  android:viewportHeight="320">
  <path
    android:fillColor="@color/widget_surface"
    android:pathData="M20,0 h280 a20,20 0 0 1 20,20 v280 a20,20 0 0 1 -20,20 h-280 a20,20 0 0 1 -20,-20 v-280 a20,20 0 0 1 20,-20 z" />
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
    android:pathData="M16,150 h18 V130 h18 V110 h18 V122 h18 V142 h18 V154 h18 V162 h18 V174 h18 V178 h18 V162 h18 V134 h18 V138 h18 V158 h18 V178 h18 V186 h18 V182 h18"
    android:strokeColor="@color/widget_accent"
    android:strokeLineCap="round"
    android:strokeWidth="3" />
  <path
    android:pathData="M23,300 v-40 M96,300 v-48 M114,300 v-36 M133,300 v-28 M187,300 v-28 M242,300 v-32"
    android:strokeColor="@color/widget_medium"
    android:strokeLineCap="round"
    android:strokeWidth="12" />
  <path
    android:pathData="M41,300 v-60 M60,300 v-80 M78,300 v-68 M206,300 v-56 M224,300 v-52"
    android:strokeColor="@color/widget_expensive"
    android:strokeLineCap="round"
    android:strokeWidth="12" />
  <path
    android:pathData="M151,300 v-16 M169,300 v-12 M260,300 v-12 M279,300 v-4 M297,300 v-8"
    android:strokeColor="@color/widget_cheap"
    android:strokeLineCap="round"
    android:strokeWidth="12" />
</vector>
