export const vacation = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
} as const;
