<ImageView xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetPreview"
    android:contentDescription="@string/widget_day_schedule_name"
    android:src="@drawable/widget_day_schedule_preview" />
