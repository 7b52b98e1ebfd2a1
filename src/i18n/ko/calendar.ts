const dates = {
  full: '{{month}} {{day}}일 {{weekday}}',
  short: '{{month}} {{day}}일 ({{weekday}})',
  dayMonth: '{{month}} {{day}}일',
  monthYear: '{{year}}년 {{month}}',
  withYear: '{{year}}년 {{date}}',
};

const months = ['1월', '2월', '3월', '4월', '5월', '6월', '7월', '8월', '9월', '10월', '11월', '12월'];

export const calendar = {
  timeAm: '오전 {{time}}',
  timePm: '오후 {{time}}',
  am: '오전',
  pm: '오후',
  minutes: '{{minutes}}분',
  hours: '{{hours}}시간',
  hoursMinutes: '{{hours}}시간 {{minutes}}분',
  // Korean has one order in every region.
  dates: { dayFirst: dates, monthFirst: dates },
  weekdays: {
    long: { 1: '월요일', 2: '화요일', 3: '수요일', 4: '목요일', 5: '금요일', 6: '토요일', 7: '일요일' },
    short: { 1: '월', 2: '화', 3: '수', 4: '목', 5: '금', 6: '토', 7: '일' },
    narrow: { 1: '월', 2: '화', 3: '수', 4: '목', 5: '금', 6: '토', 7: '일' },
  },
  months,
  shortMonths: months,
};
