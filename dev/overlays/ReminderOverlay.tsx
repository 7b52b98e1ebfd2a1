// SKELETON
export function ReminderOverlay(): null {
  return null;
}
