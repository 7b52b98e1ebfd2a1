<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/widget_ripple">
    <item>
        <shape>
            <solid android:color="@color/board_background" />
            <corners android:radius="@dimen/widget_corner_radius" />
        </shape>
    </item>
</ripple>
