<ImageView xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetPreview"
    android:contentDescription="@string/widget_today_timeline_name"
    android:src="@drawable/widget_today_timeline_preview" />
