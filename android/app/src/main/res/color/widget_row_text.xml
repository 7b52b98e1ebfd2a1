<selector xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:color="@color/text_secondary" android:state_enabled="false" />
    <item android:color="@color/text" />
</selector>
