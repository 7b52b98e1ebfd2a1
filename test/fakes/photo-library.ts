// SKELETON
export function createFakePhotoLibrary() {
  return {};
}
