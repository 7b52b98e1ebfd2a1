// SKELETON
export function createFakeFilePicker() {
  return {};
}
