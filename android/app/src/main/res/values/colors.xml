<resources>
    <color name="brand">#FFCC00</color>
    <color name="accent">#7A6200</color>
    <color name="background">#FFFFFF</color>
</resources>
