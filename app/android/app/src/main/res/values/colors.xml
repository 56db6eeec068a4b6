<resources>
    <color name="primary">#0066B2</color>
    <color name="page">#F5F6F8</color>
</resources>
