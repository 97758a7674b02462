<resources>
    <color name="background">#000000</color>
    <color name="text">#FFFFFF</color>
</resources>
