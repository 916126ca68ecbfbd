<resources>
    <color name="accent">#00707A</color>
    <color name="background">#FFFFFF</color>
    <color name="mark_sky">#00707A</color>
</resources>
