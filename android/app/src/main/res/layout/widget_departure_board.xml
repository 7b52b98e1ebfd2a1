<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:background="@drawable/widget_board_background">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_marginBottom="6dp"
        android:orientation="horizontal">

        <TextView
            android:id="@+id/time_heading"
            style="@style/BoardText.Caption" />

        <TextView
            android:id="@+id/subject_heading"
            style="@style/BoardText.Caption"
            android:layout_width="0dp"
            android:layout_weight="3"
            android:layout_marginStart="10dp" />

        <TextView
            android:id="@+id/location_heading"
            style="@style/BoardText.Caption"
            android:layout_width="0dp"
            android:layout_weight="2"
            android:layout_marginStart="10dp" />

        <TextView
            android:id="@+id/status_heading"
            style="@style/BoardText.Caption"
            android:layout_marginStart="10dp" />
    </LinearLayout>

    <LinearLayout
        android:id="@+id/rows"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:orientation="vertical" />

    <TextView
        android:id="@+id/more_count"
        style="@style/WidgetText.Small"
        android:textColor="@color/board_text_secondary"
        android:textStyle="bold" />
</LinearLayout>
