export function createFakeShareSheet() {
  return {
    shareText: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    shareTextFile: jest.fn(async () => {}),
  };
}
