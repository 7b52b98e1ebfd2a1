<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    android:id="@android:id/background"
    style="@style/WidgetRoot">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="horizontal">

        <ImageView
            android:id="@+id/icon"
            android:layout_width="28dp"
            android:layout_height="28dp"
            android:importantForAccessibility="no"
            android:src="@drawable/ic_widget_vacation" />

        <TextView
            android:id="@+id/detail"
            style="@style/WidgetText.Detail"
            android:layout_width="0dp"
            android:layout_weight="1"
            android:gravity="end" />
    </LinearLayout>

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:gravity="bottom"
        android:orientation="vertical">

        <TextView
            android:id="@+id/title"
            style="@style/WidgetText.Bold"
            android:textSize="36dp"
            tools:ignore="SpUsage" />

        <TextView
            android:id="@+id/subtitle"
            style="@style/WidgetText.Bold" />

        <TextView
            android:id="@+id/footer"
            style="@style/WidgetText"
            android:layout_marginTop="2dp" />
    </LinearLayout>
</LinearLayout>
