<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot">

    <include layout="@layout/widget_header" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_marginTop="3dp"
        android:layout_marginBottom="5dp"
        android:baselineAligned="false"
        android:gravity="center_vertical"
        android:minHeight="30sp"
        android:orientation="horizontal">

        <TextView
            android:id="@+id/tag_text"
            style="@style/WidgetText.Tag"
            android:layout_marginEnd="6dp" />

        <TextView
            android:id="@+id/title"
            style="@style/WidgetText.Bold"
            android:layout_width="0dp"
            android:layout_weight="1"
            android:layout_marginEnd="8dp"
            android:textSize="17sp" />

        <LinearLayout
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:gravity="end"
            android:orientation="vertical">

            <Chronometer
                android:id="@+id/timer"
                style="@style/WidgetText.Bold.Time" />

            <TextView
                android:id="@+id/day"
                style="@style/WidgetText.Bold" />

            <TextView
                android:id="@+id/time"
                style="@style/WidgetText"
                android:textSize="11.5sp" />
        </LinearLayout>
    </LinearLayout>

    <include
        layout="@layout/widget_layers"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1" />
</LinearLayout>
