<resources>
    <string name="app_name" translatable="false">Weekglass</string>

    <string name="widget_open_app">Open the app</string>
    <string name="widget_configuration_title">Timetable for this widget</string>
    <string name="widget_active_timetable">Same as the app</string>
    <string name="widget_configuration_save">Save</string>
    <string name="widget_configuration_cancel">Cancel</string>

    <string name="widget_next_class_name">Next class</string>
    <string name="widget_next_class_description">Where to be and how long is left.</string>
    <string name="widget_class_count_name">Today’s class count</string>
    <string name="widget_class_count_description">How many classes, and when you finish.</string>
    <string name="widget_class_clock_name">Class clock</string>
    <string name="widget_class_clock_description">Your day around a clock face.</string>
    <string name="widget_today_timeline_name">Today timeline</string>
    <string name="widget_today_timeline_description">Classes and breaks along one line.</string>
    <string name="widget_departure_board_name">Departure board</string>
    <string name="widget_departure_board_description">Your next classes, like flights.</string>
    <string name="widget_day_schedule_name">Day schedule</string>
    <string name="widget_day_schedule_description">The day’s classes with times and rooms.</string>
    <string name="widget_this_week_name">This week</string>
    <string name="widget_this_week_description">Your whole timetable at a glance.</string>
</resources>
