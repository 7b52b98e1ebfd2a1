<resources>
    <!-- These repeat src/ui/theme/tokens.ts. -->
    <color name="background">#FFFFFF</color>
    <color name="sheet">#FFFFFF</color>
    <color name="line">#E6E8EB</color>
    <color name="text">#111315</color>
    <color name="text_secondary">#5F646B</color>
    <color name="accent">#007A74</color>
    <color name="on_accent">#FFFFFF</color>
    <color name="accent_surface">#E1F6F4</color>

    <color name="launcher_background">#0B6F6A</color>
    <color name="widget_ripple">#29808080</color>

    <!-- The departure board is dark in both themes. -->
    <color name="board_background">#0C0D0F</color>
    <color name="board_line">#34363B</color>
    <color name="board_text">#F5F6F7</color>
    <color name="board_text_secondary">#A9AEB5</color>
    <color name="board_highlight">#FFD23F</color>
    <color name="board_current">#86DFA4</color>
    <color name="board_cancelled">#FF9098</color>
</resources>
