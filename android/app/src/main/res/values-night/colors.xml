<resources>
    <color name="background">#111111</color>
    <color name="accent">#FF5C86</color>
</resources>
