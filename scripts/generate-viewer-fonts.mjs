// Writes the viewer's subsets of the app's fonts. Run it after changing a file in assets/fonts.
// The subset is fixed, because fonts that are split by `unicode-range` would tell the host which characters a link has.
import { readFileSync, writeFileSync } from 'node:fs';

import opentype from 'opentype.js';
import wawoff2 from 'wawoff2';

/** The Open Font License reserves the name Pretendard for unmodified files. */
const FAMILY_NAME = 'Weekglass Sans';

function listIntegers(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Returns the 2,350 syllables of KS X 1001, which cover everyday Korean. */
function listHangulCodePoints() {
  const bytes = listIntegers(0xb0, 0xc8).flatMap((lead) => listIntegers(0xa1, 0xfe).flatMap((trail) => [lead, trail]));
  return [...new TextDecoder('euc-kr').decode(new Uint8Array(bytes))].map((syllable) => syllable.codePointAt(0));
}

const CODE_POINTS = {
  latin: [...listIntegers(0x20, 0x21b), ...listIntegers(0x1ea0, 0x1ef9)],
  greekAndCyrillic: listIntegers(0x370, 0x45f),
  punctuation: listIntegers(0x2000, 0x202f),
  romanNumerals: listIntegers(0x2160, 0x216b),
  hangul: listHangulCodePoints(),
};

function createSubset(font, styleName) {
  const glyphs = Object.values(CODE_POINTS)
    .flat()
    .flatMap((unicode) => {
      const { index, advanceWidth, path } = font.charToGlyph(String.fromCodePoint(unicode));
      return index === 0 ? [] : new opentype.Glyph({ name: `u${unicode}`, unicode, advanceWidth, path });
    });
  const missingGlyph = new opentype.Glyph({
    name: '.notdef',
    advanceWidth: font.unitsPerEm,
    path: new opentype.Path(),
  });
  return new opentype.Font({
    familyName: FAMILY_NAME,
    styleName,
    copyright: font.getEnglishName('copyright'),
    license: font.getEnglishName('license'),
    unitsPerEm: font.unitsPerEm,
    ascender: font.ascender,
    descender: font.descender,
    glyphs: [missingGlyph, ...glyphs],
  });
}

for (const styleName of ['Medium', 'Bold']) {
  const font = opentype.parse(new Uint8Array(readFileSync(`assets/fonts/Pretendard-${styleName}.otf`)).buffer);
  const bytes = new Uint8Array(createSubset(font, styleName).toArrayBuffer());
  writeFileSync(`viewer/fonts/WeekglassSans-${styleName}.woff2`, await wawoff2.compress(bytes));
}
