export const fileImport = {
  pickErrors: {
    tooLarge: 'This file is larger than {{max}} MB. Choose a smaller one, such as an export of a single term.',
    notText:
      "This file isn't UTF-8 text. Save a spreadsheet as “CSV UTF-8”, or another file with UTF-8 encoding, then choose it again.",
    cannotOpen: "Couldn't open this file. Download it to this device, then choose it again.",
  },
  defaultName: 'Imported timetable',
  reading: 'Reading your calendar',
  percent: '{{percent}}%',
  chooseAnother: 'Choose another file',
  moreTitles: '{{title}} and {{total}} more',
  zone: {
    title: 'Another time zone',
    message: '{{zoneTime}} in {{zone}} is {{deviceTime}} here. Keep the times if you will go to class there.',
    keep: "Keep the calendar's times",
    convert: 'Convert to the time here',
  },
  errors: {
    notCalendar: {
      title: "This file isn't a calendar",
      message:
        'Its name ends in .ics, but it is empty or holds something else, such as a sign-in page. Download it again.',
    },
    incomplete: {
      title: 'This calendar is cut off',
      message: 'The end of the file is missing, so some classes may be too. Download it again.',
    },
    noEvents: {
      title: 'This calendar is empty',
      message: 'It has no events. Export it again with the dates of your term.',
    },
    noClasses: {
      title: 'No classes in this calendar',
      message: 'Every event was left out. Export at least one full week of your timetable.',
    },
    tooManyClasses: {
      title: 'Too many classes',
      message: 'A timetable holds up to {{maxClasses}} classes. Export only your own classes.',
    },
    tooManyOccurrences: {
      title: 'Too many events',
      message: 'The events in this calendar repeat too often to be one timetable. Export only your own classes.',
    },
    failed: {
      title: "Couldn't read this calendar",
      message: 'Nothing was changed. Export it again, then choose the new file.',
    },
  },
  backup: {
    title: 'This is a Weekglass backup',
    message: "It holds all your timetables and settings. You'll see them before anything is restored.",
    action: 'Open backup',
  },
} as const;
