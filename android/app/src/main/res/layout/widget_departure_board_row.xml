<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1"
    android:orientation="vertical">

    <FrameLayout
        android:layout_width="match_parent"
        android:layout_height="1dp"
        android:background="@color/board_line" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:baselineAligned="false"
        android:gravity="center_vertical"
        android:orientation="horizontal">

        <TextView
            android:id="@+id/time"
            style="@style/BoardText"
            android:fontFeatureSettings="tnum" />

        <TextView
            android:id="@+id/subject"
            style="@style/BoardText"
            android:layout_width="0dp"
            android:layout_weight="3"
            android:layout_marginStart="10dp"
            android:textColor="@color/board_text" />

        <TextView
            android:id="@+id/location"
            style="@style/BoardText"
            android:layout_width="0dp"
            android:layout_weight="2"
            android:layout_marginStart="10dp" />

        <TextView
            android:id="@+id/status"
            style="@style/BoardText.Caption"
            android:layout_marginStart="10dp" />
    </LinearLayout>
</LinearLayout>
