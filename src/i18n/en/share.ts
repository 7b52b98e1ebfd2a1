export const share = {
  title: 'Send',
  privacy: 'Teachers and notes are never sent.',
  empty: {
    title: 'Nothing to send yet',
    message: 'Add a class, then send your week as a link, a QR code or an image.',
  },
  link: {
    title: 'Share link',
    webDescription: 'Opens in the app or in any browser',
    appDescription: 'Opens in Weekglass',
    copy: 'Copy',
    copied: 'Link copied',
    copyFailed: "Couldn't copy the link. Try sharing it instead.",
    shareFailed: "Couldn't share the link. Try copying it instead.",
    tooLarge: 'This timetable is too large for a link or a QR code. Send it as an image.',
  },
  qrCode: {
    title: 'QR code',
    description: 'For someone next to you',
    accessibleName: 'QR code for {{name}}',
    webHint: 'Scan with Weekglass or any camera.',
    appHint: 'Scan with Weekglass, under Import a timetable.',
    tooLarge: {
      title: 'Too large for a QR code',
      message: 'The code would be too fine to scan. Send this timetable as a link or an image.',
      action: 'Choose another way',
    },
  },
  image: { title: 'Image', description: 'Just the timetable, to save or send' },
} as const;
