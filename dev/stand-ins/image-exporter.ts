import type { Size } from '@/domain/layout/fit-text';
import type { ImageExporter } from '@/platform/image-exporter';
import { FONT_FAMILIES } from '@/ui/theme/tokens';

import { throwIfFailing } from '../device-state';
import { readDataUrl } from './read-data-url';

async function buildFontFace(fontFamily: string): Promise<string> {
  const response = await fetch(`/assets/fonts/${fontFamily}.otf`);
  return `@font-face { font-family: ${fontFamily}; font-weight: 1 999; src: url(${await readDataUrl(await response.blob())}) }`;
}

/** An SVG that is drawn as an image loads no other resource, so the fonts that it uses are embedded. */
async function loadLayer(layer: SVGSVGElement, { width, height }: Size): Promise<HTMLImageElement> {
  const svg = layer.cloneNode(true) as SVGSVGElement;
  svg.setAttribute('width', String(width));
  svg.setAttribute('height', String(height));
  const fontFamilies = Object.values(FONT_FAMILIES).filter((fontFamily) => svg.innerHTML.includes(fontFamily));
  const style = document.createElementNS(svg.namespaceURI, 'style');
  style.textContent = (await Promise.all(fontFamilies.map(buildFontFace))).join('\n');
  svg.prepend(style);

  const image = new Image();
  image.src = URL.createObjectURL(new Blob([new XMLSerializer().serializeToString(svg)], { type: 'image/svg+xml' }));
  await image.decode();
  URL.revokeObjectURL(image.src);
  return image;
}

export function createImageExporter(): ImageExporter {
  return {
    async captureImage({ view, pixelSize, needsUpscaling }) {
      throwIfFailing('imageCapture');
      if (!needsUpscaling) throwIfFailing('fullSizeCapture');
      const canvas = new OffscreenCanvas(pixelSize.width, pixelSize.height);
      const context = canvas.getContext('2d', { willReadFrequently: true })!;
      // In react-native-web a view's ref is its DOM element.
      for (const layer of (view as unknown as HTMLElement).querySelectorAll('svg')) {
        context.drawImage(await loadLayer(layer, pixelSize), 0, 0);
      }
      return URL.createObjectURL(await canvas.convertToBlob());
    },
    deleteImage: async (uri) => URL.revokeObjectURL(uri),
    getBlurParameters: (radius) => ({ stdDeviation: radius, downscale: 1 }),
  };
}
