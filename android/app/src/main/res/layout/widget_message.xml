<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:gravity="center">

    <ImageView
        android:id="@+id/icon"
        android:layout_width="26dp"
        android:layout_height="26dp"
        android:layout_marginBottom="10dp"
        android:importantForAccessibility="no"
        android:src="@drawable/ic_widget_calendar" />

    <TextView
        android:id="@+id/detail"
        style="@style/WidgetText.Detail" />

    <TextView
        android:id="@+id/title"
        style="@style/WidgetText.Bold"
        android:gravity="center"
        android:maxLines="2" />

    <TextView
        android:id="@+id/footer"
        style="@style/WidgetText"
        android:layout_marginTop="3dp"
        android:gravity="center"
        android:maxLines="2" />
</LinearLayout>
