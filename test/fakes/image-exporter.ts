/** `temporaryUris` holds the captured files that have not been deleted. */
export function createFakeImageExporter() {
  const temporaryUris = new Set();
  return {
    temporaryUris,
    captureImage: jest.fn(async ({ pixelSize }) => {
      const uri = `file:///cache/${pixelSize.width}x${pixelSize.height}.png`;
      temporaryUris.add(uri);
      return uri;
    }),
    deleteImage: jest.fn(async (uri) => void temporaryUris.delete(uri)),
    getBlurParameters: (radius) => ({ stdDeviation: radius, downscale: 1 }),
  };
}
