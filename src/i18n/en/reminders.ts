export const reminders = {
  channelName: 'Class reminders',
  startsAt: 'Starts at {{time}}',
  tapToContinue: 'Tap to keep your reminders coming.',
  vacationEnd: { title: 'School starts tomorrow', body: 'Tap to see the timetable.' },
  dayOff: { title: 'No school tomorrow', body: 'Tap to pause reminders.' },
  permissionDenied: 'Notifications are off.',
  offer: 'Get class reminders?',
  turnOn: 'Turn on',
  turnedOn: 'Reminders are on for {{name}}',
} as const;
