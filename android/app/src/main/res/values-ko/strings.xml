<resources>
    <string name="widget_open_app">앱을 열어 주세요</string>
    <string name="widget_configuration_title">위젯에 표시할 시간표</string>
    <string name="widget_active_timetable">앱에서 보고 있는 시간표</string>
    <string name="widget_configuration_save">저장</string>
    <string name="widget_configuration_cancel">취소</string>

    <string name="widget_next_class_name">다음 수업</string>
    <string name="widget_next_class_description">장소와 남은 시간을 알려 줘요.</string>
    <string name="widget_class_count_name">오늘 수업 수</string>
    <string name="widget_class_count_description">수업이 몇 개인지, 언제 끝나는지 알려 줘요.</string>
    <string name="widget_class_clock_name">수업 시계</string>
    <string name="widget_class_clock_description">하루 수업을 시계 위에 보여 줘요.</string>
    <string name="widget_today_timeline_name">오늘 타임라인</string>
    <string name="widget_today_timeline_description">수업과 쉬는 시간을 한 줄로 보여 줘요.</string>
    <string name="widget_departure_board_name">수업 전광판</string>
    <string name="widget_departure_board_description">남은 수업을 공항 전광판처럼 보여 줘요.</string>
    <string name="widget_day_schedule_name">하루 시간표</string>
    <string name="widget_day_schedule_description">하루 수업의 시간과 장소를 보여 줘요.</string>
    <string name="widget_this_week_name">이번 주</string>
    <string name="widget_this_week_description">한 주 시간표를 한눈에 보여 줘요.</string>
</resources>
