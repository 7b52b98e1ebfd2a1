<resources>
    <color name="background">#18191B</color>
    <color name="sheet">#202225</color>
    <color name="line">#34363B</color>
    <color name="text">#F5F6F7</color>
    <color name="text_secondary">#A9AEB5</color>
    <color name="accent">#4FD8CE</color>
    <color name="on_accent">#00302D</color>
    <color name="accent_surface">#143634</color>
</resources>
