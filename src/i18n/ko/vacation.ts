export const vacation = {
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  countdown: '개학까지 D-{{dayCount}}',
  backOn: '{{date}} 개학',
  off: { title: '방학인가요?', description: '달력에서 개학일을 골라 주세요.' },
  mode: '방학 모드',
  modeDescription: '{{name}} 수업 알림을 잠시 멈춰요',
  schoolStarts: '개학일',
  reminder: {
    title: '개학 전날 저녁에 한 번 알려 드려요',
    time: '{{date}} {{time}}',
    offTitle: '개학 전날 알림이 오지 않아요',
    offDescription: '이 시간표의 알림이 꺼져 있어요',
  },
  schoolYearHint: '학기 기간과 쉬는 날',
};
