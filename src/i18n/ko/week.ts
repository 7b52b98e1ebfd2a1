export const week = {
  previous: '이전 주',
  next: '다음 주',
  today: '오늘',
  number: '{{number}}주차',
  asWeekday: '{{weekday}} 수업',
  follows: '{{date}} 시간표로 수업',
  closures: { dayOff: '쉬는 날', vacation: '방학', beforeTerm: '학기 시작 전', afterTerm: '학기 종료 후' },
  tags: { test: '시험', changed: '변경', added: '하루만', cancelled: '휴강', suspended: '수업 없음' },
};
