<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/line" />
    <corners android:radius="5dp" />
</shape>
