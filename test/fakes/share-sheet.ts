// SKELETON
export function createFakeShareSheet() {
  return {};
}
