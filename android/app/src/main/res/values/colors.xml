<resources>
    <color name="accent">#008B8B</color>
    <color name="background">#FFFFFF</color>
    <color name="logo_background">#06302E</color>
</resources>
