// SKELETON
export function createFakeDeepLinkListener() {
  return {};
}
