<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes of assets/logo.svg, without its margin. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="38dp"
  android:height="38dp"
  android:viewportWidth="76"
  android:viewportHeight="76">
  <path
    android:fillColor="@color/widget_accent"
    android:pathData="M0.5,9.5 a8.5,8.5 0 1 1 17,0 a8.5,8.5 0 1 1 -17,0 z" />
  <path
    android:fillColor="@color/widget_accent"
    android:pathData="M12,6.5 h50 a3,3 0 0 1 3,3 v0 a3,3 0 0 1 -3,3 h-50 a3,3 0 0 1 -3,-3 v0 a3,3 0 0 1 3,-3 z" />
  <path
    android:fillColor="@color/widget_cheap"
    android:pathData="M5,43 h8 a4,4 0 0 1 4,4 v14 a4,4 0 0 1 -4,4 h-8 a4,4 0 0 1 -4,-4 v-14 a4,4 0 0 1 4,-4 z" />
  <path
    android:fillColor="@color/widget_expensive"
    android:pathData="M29,24 h8 a4,4 0 0 1 4,4 v33 a4,4 0 0 1 -4,4 h-8 a4,4 0 0 1 -4,-4 v-33 a4,4 0 0 1 4,-4 z" />
  <path
    android:fillColor="@color/widget_medium"
    android:pathData="M53,35 h8 a4,4 0 0 1 4,4 v22 a4,4 0 0 1 -4,4 h-8 a4,4 0 0 1 -4,-4 v-22 a4,4 0 0 1 4,-4 z" />
</vector>
