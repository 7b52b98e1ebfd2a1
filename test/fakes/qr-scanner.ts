// SKELETON
export function createFakeQrScanner() {
  return {};
}
