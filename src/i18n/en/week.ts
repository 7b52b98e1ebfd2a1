export const week = {
  previous: 'Previous week',
  next: 'Next week',
  today: 'Today',
  number: 'Week {{number}}',
  noSchool: 'No school',
  tags: { test: 'Test', changed: 'Changed', added: 'Once', cancelled: 'Cancelled', suspended: 'No school' },
} as const;
