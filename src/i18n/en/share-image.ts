export const shareImage = {
  title: 'Image',
  preview: 'Timetable image',
  empty: 'Add a class, and your week becomes a picture to save or send.',
  noRepeatingClasses: {
    title: 'No repeating classes',
    message: 'A picture shows your usual week. Classes on a single date appear on home and in the widgets.',
  },
  week: 'Week in the image',
  allWeeks: 'All weeks',
  save: 'Save to Photos',
  saving: 'Saving…',
  stillWorking: 'One moment, your image is almost ready.',
  saved: 'Saved to Photos',
  share: 'Share',
  errors: {
    denied: 'Allow Weekglass to add to Photos, then save again.',
    saveFailed: "Couldn't save image. Check your free space and try again.",
    shareFailed: "Couldn't share image. Try again.",
  },
} as const;
