<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/row"
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1"
    android:baselineAligned="false"
    android:gravity="center_vertical"
    android:paddingStart="7dp"
    android:paddingEnd="9dp"
    android:orientation="horizontal">

    <LinearLayout
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:orientation="vertical">

        <TextView
            android:id="@+id/start_time"
            style="@style/WidgetText.Bold.Time"
            android:textColor="@color/widget_row_text"
            android:textSize="@dimen/widget_schedule_time" />

        <TextView
            android:id="@+id/end_time"
            style="@style/WidgetText"
            android:fontFeatureSettings="tnum" />
    </LinearLayout>

    <ImageView
        android:id="@+id/color_bar"
        android:layout_width="4dp"
        android:layout_height="30dp"
        android:layout_marginStart="10dp"
        android:layout_marginEnd="10dp"
        android:importantForAccessibility="no"
        android:scaleType="fitXY"
        android:src="@drawable/widget_pill" />

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_weight="1"
        android:orientation="vertical">

        <TextView
            android:id="@+id/subject"
            style="@style/WidgetText.Bold"
            android:textColor="@color/widget_row_text"
            android:textSize="15sp" />

        <TextView
            android:id="@+id/subtitle"
            style="@style/WidgetText" />
    </LinearLayout>

    <TextView
        android:id="@+id/tag_text"
        style="@style/WidgetText.Tag"
        android:layout_marginStart="6dp" />

    <Chronometer
        android:id="@+id/timer"
        style="@style/WidgetText.Bold.Time"
        android:layout_marginStart="6dp"
        android:textColor="@color/accent" />

    <ImageView
        android:id="@+id/icon"
        android:layout_width="16dp"
        android:layout_height="16dp"
        android:layout_marginStart="6dp"
        android:importantForAccessibility="no"
        android:src="@drawable/ic_widget_check" />
</LinearLayout>
