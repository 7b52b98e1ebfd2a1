export const calendarExport = {
  title: 'Export to calendar',
  endDate: 'Repeat classes until',
  eventCount_one: '{{count}} event',
  eventCount_other: '{{count}} events',
  range: 'Today to {{date}}',
  noEvents: 'There are no classes by that date. Choose a later one.',
  included: 'Days off and cancelled classes are left out. Changes, teachers and notes are included.',
  howToOpen: 'Open the file with your calendar app, or email it to yourself and tap the attachment.',
  export: 'Export file',
  failed: "Couldn't share the file. Free up some space and try again.",
  emptyMessage: 'Add your classes first, then put them in your calendar.',
  termOverMessage: 'There are no classes left to put in your calendar.',
} as const;
