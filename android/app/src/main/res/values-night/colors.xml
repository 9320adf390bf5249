<resources>
    <color name="background">#0F172A</color>
    <color name="primary_text">#60A5FA</color>
</resources>
