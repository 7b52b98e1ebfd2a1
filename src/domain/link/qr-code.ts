import { create } from 'qrcode';

/** The capacity of QR version 30 at level L. Its 137 modules a side are under 2 pt each on the smallest phone. */
export const MAX_QR_TEXT_LENGTH = 1732;

/** Scoring all eight masks takes 90% of the time, and compressed data has no regular pattern for a mask to remove. */
const MASK_PATTERN = 2;

/** `path` is SVG path data for a stroke of width 1 in a square whose side is `moduleCount`. */
type QrCode = { moduleCount: number; path: string };

export function buildQrCode(link: string): QrCode {
  // A screen has no print damage, so the lowest error correction level, with the largest modules, is enough.
  const options = { errorCorrectionLevel: 'L', maskPattern: MASK_PATTERN } as const;
  const { size, data } = create([{ data: link, mode: 'byte' }], options).modules;
  let path = '';
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const startColumn = column;
      while (column < size && data[row * size + column]) column++;
      if (column > startColumn) path += `M${startColumn} ${row}.5H${column}`;
    }
  }
  return { moduleCount: size, path };
}
