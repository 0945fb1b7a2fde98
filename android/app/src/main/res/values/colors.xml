<!-- Palette colors that the system draws: the text cursor, and the window behind JavaScript. -->
<resources>
    <color name="primary">#2F6F3F</color>
    <color name="background_top">#FCFBF9</color>
    <color name="alert_top">#0B1F14</color>
</resources>
