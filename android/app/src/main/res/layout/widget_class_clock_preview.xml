<ImageView xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetPreview"
    android:contentDescription="@string/widget_class_clock_name"
    android:src="@drawable/widget_class_clock_preview" />
