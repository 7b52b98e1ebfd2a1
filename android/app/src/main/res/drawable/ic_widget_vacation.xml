<!-- The Lucide icon "tree-palm" (ISC licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">

    <path
        android:pathData="M13,8c0,-2.76 -2.46,-5 -5.5,-5S2,5.24 2,8h2l1,-1l1,1h4M13,7.14A5.82,5.82 0 0 1 16.5,6c3.04,0 5.5,2.24 5.5,5h-3l-1,-1l-1,1h-3M5.89,9.71c-2.15,2.15 -2.3,5.47 -0.35,7.43l4.24,-4.25l0.7,-0.7l0.71,-0.71l2.12,-2.12c-1.95,-1.96 -5.27,-1.8 -7.42,0.35M11,15.5c0.5,2.5 -0.17,4.5 -1,6.5h4c2,-5.5 -0.5,-12 -1,-14"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
