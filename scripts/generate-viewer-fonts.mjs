// Writes the viewer's subsets of the app's fonts. Run it after changing a file in assets/fonts.
// The subset is fixed, because fonts that are split by `unicode-range` would tell the host which characters a link has.
import { readFileSync, writeFileSync } from 'node:fs';

import { createFont, woff2 } from 'fonteditor-core';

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
  latin: [...listIntegers(0x20, 0x24f), ...listIntegers(0x1ea0, 0x1ef9)],
  greekAndCyrillic: listIntegers(0x370, 0x45f),
  punctuation: listIntegers(0x2000, 0x202f),
  romanNumerals: listIntegers(0x2160, 0x216b),
  hangul: listHangulCodePoints(),
};

await woff2.init();
for (const weightName of ['Medium', 'Bold']) {
  const font = createFont(readFileSync(`assets/fonts/Pretendard-${weightName}.otf`), {
    type: 'otf',
    subset: Object.values(CODE_POINTS).flat(),
  });
  const postScriptName = `${FAMILY_NAME.replace(' ', '')}-${weightName}`;
  Object.assign(font.get().name, {
    fontFamily: FAMILY_NAME,
    preferredFamily: FAMILY_NAME,
    fullName: `${FAMILY_NAME} ${weightName}`,
    uniqueSubFamily: postScriptName,
    postScriptName,
  });
  writeFileSync(`viewer/fonts/${postScriptName}.woff2`, font.write({ type: 'woff2' }));
}
