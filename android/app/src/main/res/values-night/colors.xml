<?xml version="1.0" encoding="utf-8"?>
<!-- The same values as in src/assets/colors.js. -->
<resources>
    <color name="background">#0B0D10</color>
    <color name="normal">#7CC4EC</color>
    <color name="secondary_text">#96A5B3</color>
    <color name="surface">#171A1F</color>
</resources>
