<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetColumn">

    <TextView
        android:id="@+id/weekday"
        style="@style/WidgetText.Weekday"
        android:background="@drawable/widget_accent_pill"
        android:textColor="@color/on_accent"
        android:textStyle="bold" />

    <TextView
        android:id="@+id/caption"
        style="@style/WidgetText.Small" />
</LinearLayout>
