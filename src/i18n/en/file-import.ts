export const fileImport = {
  pickErrors: {
    tooLarge: 'This file is larger than {{max}} MB. Choose a smaller one, such as an export of a single term.',
    legacyEncoding:
      'This file uses an old text encoding. Choose the workbook (.xlsx) instead, or save the file as UTF-8 (“CSV UTF-8” in Excel).',
    oldWorkbook:
      'This is an old or binary Excel file (.xls, .xlsb). Save it as an Excel workbook (.xlsx), then choose that.',
    encrypted: 'This file is protected by a password. Save a copy without the password, then choose that.',
    numbers: 'This is a Numbers or Pages file. Export it to Excel, or copy its table and paste it here.',
    openDocument: 'This is an OpenDocument file (.ods). Save it as an Excel workbook (.xlsx), then choose that.',
    document: 'This is a document, such as a Word or Hangul file. Copy its table and paste it here.',
    pdf: "This is a PDF, which can't be imported. Ask for a calendar or Excel file, or type your classes with Quick fill.",
    image:
      "This is a picture, which can't be imported. Ask for a calendar or Excel file, or type your classes with Quick fill.",
    archive: 'This is a zip archive. Unzip it, then choose the calendar or spreadsheet inside.',
    damaged: 'This file is damaged or cut off. Download or save it again.',
    unknownFormat:
      "This file isn't a calendar (.ics), a workbook (.xlsx) or UTF-8 text (.csv, .tsv). Choose one of those.",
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
      message:
        'A timetable holds up to {{maxClasses}} repeating classes and {{maxChanges}} single dates. Export only your own classes.',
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
