export const gridImport = {
  errors: {
    title: "This grid can't be read",
    noWeekdays: 'No row names the weekdays. Include the row that says Monday, Tuesday and so on.',
  },
} as const;
