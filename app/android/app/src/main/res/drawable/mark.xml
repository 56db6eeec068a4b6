<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:pathData="M32,42v-5a5,5 0 0 1 5,-5h5M66,32h5a5,5 0 0 1 5,5v5M76,66v5a5,5 0 0 1 -5,5h-5M42,76h-5a5,5 0 0 1 -5,-5v-5"
        android:strokeColor="#FFF" android:strokeWidth="4" android:strokeLineCap="round" />
    <path android:pathData="M54,39.5L66.56,46.75V61.25L54,68.5L41.44,61.25V46.75ZM54,47.5a6.5,6.5 0 1 0 0,13a6.5,6.5 0 1 0 0,-13Z" android:fillColor="#FFF" android:fillType="evenOdd"
        android:strokeColor="#FFF" android:strokeWidth="2" android:strokeLineJoin="round" />
</vector>
