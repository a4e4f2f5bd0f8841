<resources>
    <color name="background">#FFFFFF</color>
    <color name="accent">#D6194F</color>
</resources>
