// SKELETON
export function createFakeImageExporter() {
  return {};
}
