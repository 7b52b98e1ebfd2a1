export const reminders = {
  channelName: 'Class reminders',
  startsAt: 'Starts at {{time}}',
  subjectAt: '{{subject}} at {{time}}',
  usually: 'Usually {{details}}',
  tapToContinue: 'Tap to keep your reminders coming.',
  schoolStart: {
    tomorrow: 'School starts tomorrow',
    later: 'Classes start on {{date}}',
    withoutClasses: 'Vacation ends today',
    body: 'Tap to see the timetable.',
  },
  summary: { title: 'Tomorrow', endsAt: 'Day ends at {{time}}', remark: '{{subject}}: {{text}}' },
  dayOff: { title: 'No school tomorrow', body: 'Tap to pause reminders.' },
  permissionDenied: 'Notifications are off.',
  offer: 'Get class reminders?',
  turnOn: 'Turn on',
  turnedOn: 'Reminders are on for {{name}}',
} as const;
