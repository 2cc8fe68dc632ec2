<!-- A launcher shows the middle two thirds of each layer. -->
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/logo_background" />
    <foreground>
        <inset android:drawable="@drawable/logo_mark" android:inset="16.7%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/logo_mark" android:inset="16.7%" />
    </monochrome>
</adaptive-icon>
