export const linkImport = {
  title: 'Import a timetable',
  continue: 'Continue',
  sources: {
    scan: { title: 'Scan a QR code', description: "From another phone's Send screen" },
    file: { title: 'Choose a file', description: 'Calendar (.ics), Excel (.xlsx) or CSV' },
    paste: { title: 'Paste what you copied', description: 'A link, or cells from a spreadsheet' },
  },
  paste: {
    label: 'Or enter a link or cells here',
    placeholder: 'A whole message with a link in it works too',
    emptyClipboard: 'Nothing to paste. Copy a link or some cells first.',
    clipboardFailed: "Couldn't read the clipboard. Touch and hold the field to paste.",
  },
  scanner: {
    hint: 'Point the camera at the QR code on the other phone.',
    otherCode: "This code isn't a Weekglass timetable.",
    starting: 'Starting the camera',
    useLink: 'Use a link instead',
    denied: {
      title: 'Camera access is off',
      message: 'Allow the camera in Settings to scan a code, or ask for the link instead.',
    },
    unavailable: {
      title: 'No camera found',
      message: "This device can't scan a code. Ask for the link instead.",
    },
    failed: {
      title: "Couldn't start the camera",
      message: 'Close any other app that is using it and try again.',
    },
  },
  badLink: {
    title: "This link can't be read.",
    noFragment: 'There is no timetable in it. Check that you copied the whole link.',
    corrupt: 'Part of it may be missing. Ask the sender to share it again.',
    newerVersion: 'It comes from a newer version of Weekglass. Update the app and open it again.',
    tooLarge: 'It holds more than a timetable can. Ask the sender to share it again.',
    action: 'Go back',
  },
  preview: {
    title: 'Import',
    labelPlaceholder: 'e.g. Child',
    saveSeparate: 'Save as separate timetable',
    fillEmpty: 'Add to “{{title}}”',
    useAsOwn: 'Use as my own',
    saved: '{{title}} saved',
    replaced: '{{title}} is up to date',
  },
} as const;
