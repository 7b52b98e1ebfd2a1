export const storage = {
  unsaved: "Your latest changes aren't saved yet. They will be lost if the app closes.",
  unreadableAndUnsaved: "Your timetables can't be read, so your changes aren't saved and reminders are unchanged.",
  stillUnreadable: "Your timetables still can't be read.",
  recoverable: 'Your classes may still be recoverable.',
  recoveryCopy: "Some saved data couldn't be read. We kept a copy of it.",
  recover: 'Recover',
} as const;
