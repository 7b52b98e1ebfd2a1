<ImageView xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetPreview"
    android:contentDescription="@string/widget_this_week_name"
    android:src="@drawable/widget_this_week_preview" />
