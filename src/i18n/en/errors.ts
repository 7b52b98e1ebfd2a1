export const errors = {
  subjectRequired: 'Enter a subject.',
  weekdayRequired: 'Choose at least one day.',
  nameRequired: 'Enter a name.',
  overlap: 'Overlaps {{subject}} {{time}}.',
  pastMidnight: 'A class has to end by midnight.',
  invalidDuration: 'A class lasts between {{min}} and {{max}} minutes.',
  textTooLong: '{{field}} can have up to {{max}} characters.',
  tooManySessions: 'A timetable holds up to {{max}} classes.',
  notFound: 'This class no longer exists.',
  tooManyTimetables: 'You can keep up to {{max}} timetables. Delete one first.',
  lastTimetable: "Your only timetable can't be deleted.",
  openSettings: "Couldn't open Settings. Open it from your home screen.",
  jobs: {
    storage: "Couldn't save your changes. Free up some space and keep the app open.",
    reminders: "Couldn't schedule your reminders.",
    widgets: "Couldn't update your widgets.",
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved timetables are still on this phone.',
    action: 'Back to my timetable',
  },
} as const;
