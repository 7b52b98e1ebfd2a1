<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:padding="0dp">

    <ImageView
        android:id="@+id/mask_layer"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:importantForAccessibility="no"
        android:scaleType="fitCenter"
        android:tint="@color/text"
        tools:ignore="UseAppTint" />

    <ImageView
        android:id="@+id/color_layer"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:importantForAccessibility="no"
        android:scaleType="fitCenter" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:gravity="center"
        android:orientation="vertical">

        <TextView
            android:id="@+id/detail"
            style="@style/WidgetText.Heading" />

        <TextView
            android:id="@+id/heading"
            style="@style/WidgetText.Heading" />

        <Chronometer
            android:id="@+id/timer"
            style="@style/WidgetText.Bold.Time" />

        <TextView
            android:id="@+id/time"
            style="@style/WidgetText.Bold.Time" />

        <TextView
            android:id="@+id/title"
            style="@style/WidgetText.Detail"
            android:gravity="center" />

        <TextView
            android:id="@+id/caption"
            style="@style/WidgetText" />
    </LinearLayout>
</FrameLayout>
