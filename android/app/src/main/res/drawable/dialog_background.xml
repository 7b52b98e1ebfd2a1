<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:inset="16dp">
    <shape>
        <solid android:color="@color/sheet" />
        <corners android:radius="16dp" />
    </shape>
</inset>
