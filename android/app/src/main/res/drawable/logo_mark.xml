<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:pathData="M16,18L29,45q3,5 6,0"
        android:strokeColor="#40E0D0"
        android:strokeLineCap="round"
        android:strokeWidth="7" />
    <path
        android:pathData="M39,37L41.14,32.48M45.85,22.54L48,18"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="6" />
</vector>
