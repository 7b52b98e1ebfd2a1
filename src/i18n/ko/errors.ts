export const errors = {
  subjectRequired: '과목명을 입력해 주세요.',
  weekdayRequired: '요일을 하나 이상 골라 주세요.',
  nameRequired: '이름을 입력해 주세요.',
  overlap: '{{subject}} {{time}} 수업과 시간이 겹쳐요.',
  pastMidnight: '수업은 자정까지 끝나야 해요.',
  invalidDuration: '수업 시간은 {{min}}분에서 {{max}}분 사이여야 해요.',
  textTooLong: '{{field}} 칸에는 {{max}}자까지 입력할 수 있어요.',
  tooManySessions: '시간표 하나에 수업을 {{max}}개까지 넣을 수 있어요.',
  notFound: '이미 삭제된 수업이에요.',
  tooManyTimetables: '시간표는 {{max}}개까지 저장할 수 있어요. 먼저 하나를 삭제해 주세요.',
  lastTimetable: '마지막 시간표는 삭제할 수 없어요.',
  openSettings: '설정을 열지 못했어요. 홈 화면에서 직접 열어 주세요.',
  jobs: {
    storage: '변경 사항을 저장하지 못했어요. 앱을 종료하지 말고 저장 공간을 확보해 주세요.',
    reminders: '수업 알림을 예약하지 못했어요.',
    widgets: '위젯을 업데이트하지 못했어요.',
  },
  crash: {
    title: '문제가 생겼어요',
    message: '저장한 시간표는 이 기기에 그대로 있어요.',
    action: '내 시간표로 돌아가기',
  },
};
