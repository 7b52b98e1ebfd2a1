<ImageView xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetPreview"
    android:background="@drawable/widget_board_background"
    android:contentDescription="@string/widget_departure_board_name"
    android:src="@drawable/widget_departure_board_preview" />
