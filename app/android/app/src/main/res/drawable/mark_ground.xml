<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#1F9DFF" android:centerColor="@color/primary" android:endColor="#014A82" />
    <corners android:radius="12dp" />
</shape>
