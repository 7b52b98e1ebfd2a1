<resources>
    <dimen name="widget_corner_radius">22dp</dimen>
    <dimen name="widget_board_text">14sp</dimen>
    <dimen name="widget_board_caption">10sp</dimen>
    <dimen name="widget_schedule_time">13sp</dimen>
</resources>
