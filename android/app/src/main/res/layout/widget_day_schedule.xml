<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot.List">

    <include
        layout="@layout/widget_header"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_marginStart="7dp"
        android:layout_marginTop="7dp"
        android:layout_marginEnd="7dp" />

    <TextView
        android:id="@+id/title"
        style="@style/WidgetText.Bold"
        android:layout_marginStart="7dp"
        android:layout_marginTop="6dp"
        android:layout_marginEnd="7dp"
        android:textSize="15sp" />

    <LinearLayout
        android:id="@+id/rows"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:layout_marginTop="7dp"
        android:orientation="vertical" />

    <TextView
        android:id="@+id/more_count"
        style="@style/WidgetText.Small"
        android:textStyle="bold" />
</LinearLayout>
