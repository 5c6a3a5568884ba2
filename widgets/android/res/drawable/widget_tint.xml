<?xml version="1.0" encoding="utf-8"?>
<!-- Each refresh replaces the colour with a colour filter, which keeps the gradient's alpha. -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <corners android:radius="@dimen/widget_corner_radius" />
  <gradient
    android:angle="270"
    android:centerColor="@android:color/transparent"
    android:centerY="0.6"
    android:endColor="@android:color/transparent"
    android:startColor="@color/widget_accent" />
</shape>
