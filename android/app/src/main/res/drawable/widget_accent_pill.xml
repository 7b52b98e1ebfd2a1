<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/accent" />
    <corners android:radius="20dp" />
</shape>
