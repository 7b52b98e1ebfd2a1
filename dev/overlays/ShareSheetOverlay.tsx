// SKELETON
export function ShareSheetOverlay(): null {
  return null;
}
