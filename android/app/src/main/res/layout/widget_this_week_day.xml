<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/weekday"
    style="@style/WidgetText.Weekday" />
