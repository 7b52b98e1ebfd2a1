<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/weekday"
    style="@style/WidgetText.Weekday"
    android:background="@drawable/widget_today"
    android:textColor="@color/on_accent"
    android:textStyle="bold" />
