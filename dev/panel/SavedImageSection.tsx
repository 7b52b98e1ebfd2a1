// SKELETON
export function SavedImageSection(): null {
  return null;
}
