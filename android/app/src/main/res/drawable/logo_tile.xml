<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="@color/logo_background"
        android:pathData="M17,0h30a17,17 0,0 1,17 17v30a17,17 0,0 1,-17 17h-30a17,17 0,0 1,-17 -17v-30a17,17 0,0 1,17 -17z" />
</vector>
