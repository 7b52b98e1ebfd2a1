// SKELETON
export function createFakeWidgetBridge() {
  return {};
}
