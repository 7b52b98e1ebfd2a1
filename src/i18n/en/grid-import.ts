export const gridImport = {
  periods: {
    title: 'When are your periods?',
    message: 'Your grid has period numbers but no times. Set them to match your school day.',
    tooFew: 'Your grid has classes up to period {{number}}. Add periods to continue.',
  },
  duration: {
    title: 'How long is a class?',
    message: 'Your grid has start times but no end times. A class ends early if the next row starts first.',
    label: 'Class length',
  },
  example: {
    description: 'An example grid, with weekdays across the top and times down the side',
    firstSubject: 'Maths',
    secondSubject: 'English',
  },
  errorTitle: "This timetable can't be read",
  errors: {
    empty: 'There is nothing in it. Choose a calendar file, or a grid like this one.',
    tooLarge: 'It is too large for the grid of one week. Copy just the cells of the timetable and paste them.',
    noWeekdays: 'No row names the weekdays in English or Korean. Include that row, with each day in its own cell.',
    weekdaysInColumn: 'The weekdays run down a column. Put them across the top, with times or periods down the side.',
    noTimes: 'No column has times or period numbers. Add one before the weekdays.',
    noClasses: 'There are no classes under the weekdays.',
    noValidClasses:
      'No class lasts between {{minDuration}} and {{maxDuration}} minutes. Check the time of “{{value}}”.',
    tooManyClasses: 'It has more than {{maxClassCount}} classes, which is the most that a timetable holds.',
    invalidQuotes: 'Row {{row}} has a stray quotation mark. Remove it, or save the sheet as CSV again.',
    unknownWeekday: '“{{value}}” in row {{row}} is not a weekday. Correct it, or remove that column.',
    repeatedWeekday: '“{{value}}” in row {{row}} repeats a weekday. Import the grid of one week.',
    extraCell:
      '“{{value}}” in row {{row}} is past the last column. Put quotation marks around any text with a comma in it.',
    invalidLabel: '“{{value}}” in row {{row}} is not a time or a period. Write it like 9:00–9:50 or Period 1.',
    endBeforeStart: '“{{value}}” in row {{row}} does not end after it starts. Correct that time.',
    missingTime: '“{{value}}” in row {{row}} has no time, although other periods do. Add its time.',
    periodTooHigh: '“{{value}}” in row {{row}} is past the limit of {{maxPeriodCount}} periods a day.',
  },
} as const;
