export const week = {
  previous: '이전 주',
  next: '다음 주',
  today: '오늘',
  number: '{{number}}주차',
  noSchool: '쉬는 날',
  tags: { test: '시험', changed: '변경', added: '하루만', cancelled: '휴강', suspended: '수업 없음' },
};
