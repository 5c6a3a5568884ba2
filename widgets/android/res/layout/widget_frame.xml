<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/widget_surface"
  android:contentDescription="@string/widget_no_prices">

  <ImageView
    android:id="@+id/widget_tint"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:alpha="@dimen/widget_opacity_tint"
    android:importantForAccessibility="no"
    android:scaleType="fitXY"
    android:src="@drawable/widget_tint" />

  <FrameLayout
    android:id="@+id/widget_content"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:importantForAccessibility="noHideDescendants">

    <!-- Shown until the first refresh replaces it. -->
    <include layout="@layout/widget_message" />
  </FrameLayout>
</FrameLayout>
