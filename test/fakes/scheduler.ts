// SKELETON
export function createFakeScheduler() {
  return {};
}
