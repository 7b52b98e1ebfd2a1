export const calendarExport = {
  title: '캘린더로 내보내기',
  endDate: '반복 종료일',
  eventCount_other: '일정 {{count}}개',
  range: '오늘부터 {{date}}까지',
  noEvents: '그날까지는 수업이 없어요. 더 늦은 날짜를 선택해 주세요.',
  included: '쉬는 날과 휴강은 빠지고, 바뀐 수업과 선생님, 메모는 함께 들어가요.',
  howToOpen: '파일을 캘린더 앱으로 열거나, 내 메일로 보낸 뒤 첨부 파일을 눌러 주세요.',
  export: '파일 내보내기',
  failed: '파일을 공유하지 못했어요. 저장 공간을 확보한 뒤 다시 시도해 주세요.',
  emptyMessage: '수업을 먼저 추가하면 캘린더로 내보낼 수 있어요.',
  termOverMessage: '캘린더로 내보낼 수업이 남아 있지 않아요.',
};
