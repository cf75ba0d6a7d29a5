<?xml version="1.0" encoding="utf-8"?>
<!-- The same values as in src/assets/colors.js. -->
<resources>
    <color name="accent">#BBDEF0</color>
    <color name="accent_text">#121212</color>
    <color name="background">#F3F6F9</color>
    <color name="normal">#1B76B0</color>
    <color name="secondary_text">#5C7080</color>
    <color name="surface">#FFFFFF</color>
</resources>
