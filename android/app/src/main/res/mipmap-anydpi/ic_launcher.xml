<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@drawable/logo_tile" />
    <item android:drawable="@drawable/logo_mark" />
</layer-list>
