<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetColumn">

    <TextView
        android:id="@+id/weekday"
        style="@style/WidgetText.Weekday" />

    <TextView
        android:id="@+id/caption"
        style="@style/WidgetText.Small" />
</LinearLayout>
