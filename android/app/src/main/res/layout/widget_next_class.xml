<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot">

    <include layout="@layout/widget_header" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:orientation="vertical">

        <TextView
            android:id="@+id/title"
            style="@style/WidgetText.Bold"
            android:layout_marginTop="4dp"
            android:textSize="17sp" />

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginTop="1dp"
            android:orientation="horizontal">

            <TextView
                android:id="@+id/tag_text"
                style="@style/WidgetText.Tag"
                android:layout_marginEnd="4dp" />

            <TextView
                android:id="@+id/subtitle"
                style="@style/WidgetText" />
        </LinearLayout>
    </LinearLayout>

    <LinearLayout
        android:id="@+id/time_row"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="horizontal">

        <TextView
            android:id="@+id/timer_prefix"
            style="@style/WidgetText" />

        <Chronometer
            android:id="@+id/timer"
            style="@style/WidgetText.Bold.Time" />

        <TextView
            android:id="@+id/timer_suffix"
            style="@style/WidgetText" />

        <TextView
            android:id="@+id/time"
            style="@style/WidgetText.Bold.Time" />
    </LinearLayout>

    <TextView
        android:id="@+id/caption"
        style="@style/WidgetText.Heading" />

    <TextView
        android:id="@+id/footer"
        style="@style/WidgetText"
        android:layout_marginTop="2dp"
        android:textSize="11.5sp" />
</LinearLayout>
