// SKELETON
export function createFakePhotoPicker() {
  return {};
}
