<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="horizontal">

    <TextView
        android:id="@+id/heading"
        style="@style/WidgetText.Heading" />

    <TextView
        android:id="@+id/detail"
        style="@style/WidgetText.Detail"
        android:layout_width="0dp"
        android:layout_weight="1"
        android:layout_marginStart="6dp"
        android:gravity="end" />
</LinearLayout>
