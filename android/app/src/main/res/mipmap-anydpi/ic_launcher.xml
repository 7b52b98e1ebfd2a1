<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/ic_app"
    android:inset="3dp" />
