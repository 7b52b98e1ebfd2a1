export const widgets = {
  today: 'Today',
  thisWeek: 'This week',
  nextWeek: 'Next week',
  firstClass: 'First class',
  status: { current: 'Now', next: 'Next', later: 'Later' },
  board: { time: 'Time', subject: 'Class', location: 'Room', status: 'Status' },
  countUnit_one: 'class',
  countUnit_other: 'classes',
  doneCount: '{{doneCount}} done',
  vacation: {
    heading: 'Vacation',
    title: 'D-{{dayCount}}',
    subtitle: 'until school',
    headline: 'D-{{dayCount}} until school',
  },
  emptyHint: 'Tap to add one',
  spoken: {
    inClass: 'Now: {{name}}, until {{time}}.',
    waiting: 'Next: {{name}}, at {{time}}.',
    vacation_one: '{{count}} day until school starts on {{date}}.',
    vacation_other: '{{count}} days until school starts on {{date}}.',
  },
} as const;
