export const storage = {
  unsaved: "Your latest changes aren't saved yet. Keep the app open.",
  unreadableAndUnsaved: "Your timetables can't be read, so your changes aren't saved and reminders are unchanged.",
  stillUnreadable: "Your timetables still can't be read.",
  recoverable: 'Your classes may still be recoverable.',
  recoveryCopy: "Some saved data couldn't be read. A copy was kept.",
  recover: 'Recover',
} as const;
