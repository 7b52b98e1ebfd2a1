import { PNG } from 'pngjs';

/** Returns a PNG file whose pixel at (x, y) has the channels `getColor(x, y)`. */
export function createPngFile(getColor) {
  const png = new PNG({ width: 240, height: 480 });
  for (let y = 0; y < png.height; y++) {
    for (let x = 0; x < png.width; x++) png.data.set([...getColor(x, y), 255], 4 * (y * png.width + x));
  }
  return { name: 'photo.png', mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

/** Returns every fourth pixel of each row of a region, which is given in fractions of the image. */
export function listPixels(png, { left = 0, right = 1, top = 0, bottom = 1 }) {
  const pixels = [];
  for (let y = Math.ceil(top * png.height); y < Math.floor(bottom * png.height); y++) {
    for (let x = Math.ceil(left * png.width); x < right * png.width; x += 4) {
      const offset = 4 * (y * png.width + x);
      pixels.push({ r: png.data[offset], g: png.data[offset + 1], b: png.data[offset + 2] });
    }
  }
  return pixels;
}

/** Returns the fraction of the pixels of `region` that satisfy `isMatch`. */
export function getCoverage(png, region, isMatch) {
  const pixels = listPixels(png, region);
  return pixels.filter(isMatch).length / pixels.length;
}
