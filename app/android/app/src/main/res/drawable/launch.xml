<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:drawable="@drawable/mark_ground" android:gravity="center" android:width="96dp" android:height="96dp" />
    <item android:drawable="@drawable/mark" android:gravity="center" android:width="144dp" android:height="144dp" />
</layer-list>
