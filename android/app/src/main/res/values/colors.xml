<resources>
    <color name="background">#FFFFFF</color>
    <color name="text">#000000</color>
</resources>
