<ImageView xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetPreview"
    android:contentDescription="@string/widget_next_class_name"
    android:src="@drawable/widget_next_class_preview" />
