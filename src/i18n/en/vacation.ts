export const vacation = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  countdown: 'D-{{dayCount}} until school',
  backOn: 'Back on {{date}}',
  off: { title: 'On a break?', description: 'Tap the day school starts again.' },
  mode: 'Vacation mode',
  modeDescription: 'Pauses reminders for {{name}}',
  schoolStarts: 'School starts',
  reminder: {
    title: 'One reminder the evening before',
    time: '{{date}} at {{time}}',
    offTitle: 'No reminder the evening before',
    offDescription: 'Reminders are off for this timetable',
  },
  schoolYearHint: 'Term dates and days off',
} as const;
