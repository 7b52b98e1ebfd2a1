<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot">

    <include layout="@layout/widget_header" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:orientation="horizontal">

        <TextView
            android:id="@+id/count"
            style="@style/WidgetText.Bold" />

        <TextView
            android:id="@+id/count_unit"
            style="@style/WidgetText.Bold"
            android:layout_marginStart="4dp" />
    </LinearLayout>

    <TextView
        android:id="@+id/caption"
        style="@style/WidgetText"
        android:textSize="11.5sp" />

    <TextView
        android:id="@+id/footer"
        style="@style/WidgetText.Bold"
        android:layout_marginTop="2dp"
        android:textSize="11.5sp" />

    <LinearLayout
        android:id="@+id/pills"
        android:layout_width="match_parent"
        android:layout_height="9dp"
        android:layout_marginTop="8dp"
        android:orientation="horizontal" />
</LinearLayout>
