export const settings = {
  leadTime: 'Minutes before class',
  off: 'Off',
  firstClassOnly: 'First class of the day only',
  eveningSummary: {
    title: 'Evening summary',
    description: 'Tomorrow’s first class, finish time, tests and notes, at {{time}}',
  },
  remindAbout: 'Remind me about',
  reminders: {
    title: 'Reminders',
    on: 'On',
    off: 'Off',
    denied: 'Off (permission)',
    failed: 'Not scheduled',
    noClasses: 'No classes ahead',
    endDate: 'Scheduled until {{date}}. Opening the app extends this, and a widget can too.',
    inexact: 'Reminders may arrive late.',
    allowAlarms: 'Allow alarms',
  },
  widgets: 'Widgets',
  widgetsDescription: 'See all seven and how to add them',
  calendarExport: 'Export to calendar',
  backup: 'Back up and restore',
  privacy: {
    title: 'Privacy and licences',
    summary: 'Your timetable stays on this phone',
    noAccount: {
      title: 'No account, ads or tracking',
      description: 'Weekglass has no server and collects no data.',
    },
    sharing: {
      title: 'You choose what leaves',
      description:
        'Anyone with your link or QR code can read that timetable. It never holds teachers or notes. Calendar and backup files do.',
    },
    lockScreen: {
      title: 'Widgets and reminders',
      description:
        'They show tests, substitute teachers and notes for a date, and can be read while the phone is locked.',
    },
    photos: {
      title: 'Photos and camera',
      description: 'Weekglass sees only the photo you pick, and uses the camera only to scan a QR code.',
    },
    backup: {
      title: 'No cloud copy',
      description: 'Deleting the app deletes your timetables. Save a backup file before you change phones.',
    },
    licenses: 'Open-source licences',
    source: 'Source code: {{address}}',
  },
} as const;
