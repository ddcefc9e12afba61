<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#006F6A</color>
    <color name="surface">#FFFFFF</color>
</resources>
