<resources>
    <!-- The values of the theme tokens `background` and `primaryText`. -->
    <color name="background">#FAFBFC</color>
    <color name="primary_text">#2563EB</color>

    <color name="ic_launcher_background">#2563EB</color>
</resources>
