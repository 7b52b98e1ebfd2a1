export const week = {
  previous: 'Previous week',
  next: 'Next week',
  today: 'Today',
  number: 'Week {{number}}',
  asWeekday: 'as {{weekday}}',
  follows: 'Follows {{date}}',
  closures: { dayOff: 'No school', vacation: 'Vacation', beforeTerm: 'Before the term', afterTerm: 'After the term' },
  tags: { test: 'Test', changed: 'Changed', added: 'Once', cancelled: 'Cancelled', suspended: 'No school' },
} as const;
