export const fileImport = {
  pickErrors: {
    tooLarge: 'This file is larger than {{max}} MB. Choose a smaller one, such as an export of a single term.',
    notText:
      "This file isn't UTF-8 text. Save a spreadsheet as “CSV UTF-8”, or another file with UTF-8 encoding, then choose it again.",
    cannotOpen: "Couldn't open this file. Download it to this device, then choose it again.",
  },
} as const;
