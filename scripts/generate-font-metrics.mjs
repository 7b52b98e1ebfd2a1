// Writes the advance-width table that `measureText` reads. Run it after changing a file in assets/fonts.
import { readFileSync, writeFileSync } from 'node:fs';

import opentype from 'opentype.js';

const OUTPUT_PATH = 'src/domain/layout/font-metrics.json';
const UNITS_PER_EM = 1000;

/** Returns null when `font` has no glyph for `codePoint`. */
function getAdvance(font, codePoint) {
  const glyph = font.charToGlyph(String.fromCodePoint(codePoint));
  return glyph.index === 0 ? null : Math.ceil((glyph.advanceWidth * UNITS_PER_EM) / font.unitsPerEm);
}

function listAdvances(font, firstCodePoint, lastCodePoint) {
  return Array.from({ length: lastCodePoint - firstCodePoint + 1 }, (_, index) =>
    getAdvance(font, firstCodePoint + index),
  );
}

function readMetrics(weightName) {
  const font = opentype.parse(new Uint8Array(readFileSync(`assets/fonts/Pretendard-${weightName}.otf`)).buffer);
  return {
    // Latin, Greek and Cyrillic.
    alphabetic: listAdvances(font, 0, 0x45f),
    punctuation: listAdvances(font, 0x2000, 0x2027),
    hangul: Math.max(...listAdvances(font, 0xac00, 0xd7a3)),
  };
}

const metrics = { medium: readMetrics('Medium'), bold: readMetrics('Bold'), black: readMetrics('Black') };
writeFileSync(OUTPUT_PATH, `${JSON.stringify(metrics)}\n`);
