<?xml version="1.0" encoding="utf-8"?>
<!-- The launcher's widget picker shows this schematic. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="160dp"
  android:height="160dp"
  android:viewportWidth="160"
  android:viewportHeight="160">
  <path
    android:fillColor="@color/widget_surface"
    android:pathData="M20,0 h120 a20,20 0 0 1 20,20 v120 a20,20 0 0 1 -20,20 h-120 a20,20 0 0 1 -20,-20 v-120 a20,20 0 0 1 20,-20 z" />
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
    android:pathData="M22,141 v-4 M39,141 v-20 M55,141 v-44 M105,141 v-42 M121,141 v-18 M138,141 v-4"
    android:strokeColor="@color/widget_solar"
    android:strokeLineCap="round"
    android:strokeWidth="10" />
  <path
    android:pathData="M72,141 v-60 M88,141 v-58"
    android:strokeColor="@color/widget_cheap"
    android:strokeLineCap="round"
    android:strokeWidth="10" />
</vector>
