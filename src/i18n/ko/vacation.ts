export const vacation = {
  previousMonth: '이전 달',
  nextMonth: '다음 달',
};
