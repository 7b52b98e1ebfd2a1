/** `photoUris` holds the stored photos, which are named `photo1.jpg`, `photo2.jpg` and so on. */
export function createFakePhotoPicker() {
  let photoCount = 0;
  let size;
  async function storePhoto({ pixelSize }) {
    size = pixelSize;
    picker.photoUris.push(`photo${++photoCount}.jpg`);
    return picker.photoUris.at(-1);
  }
  const picker = {
    photoUris: [],
    pickPhoto: jest.fn(storePhoto),
    recropPhoto: jest.fn((_photoUri, options) => storePhoto(options)),
    async resolvePhoto(photoUri) {
      if (!picker.photoUris.includes(photoUri)) throw new Error(`photoUri is not stored: ${photoUri}`);
      return { uri: `file:///photos/${photoUri}`, size };
    },
    async deletePhotosExcept(photoUri) {
      picker.photoUris = picker.photoUris.filter((storedUri) => storedUri === photoUri);
    },
  };
  return picker;
}
