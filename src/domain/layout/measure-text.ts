import fontMetrics from './font-metrics.json';

export type FontWeight = keyof typeof fontMetrics;

const UNITS_PER_EM = 1000;
/** Emoji and other glyphs come from system fonts of unknown width, so they get an upper bound. */
const FALLBACK_ADVANCE = 1400;

function getNonAlphabeticAdvance(codeUnit: number, weight: FontWeight): number {
  const { punctuation, hangul } = fontMetrics[weight];
  if (codeUnit >= 0xac00 && codeUnit <= 0xd7a3) return hangul;
  // Kana, Hangul letters and CJK ideographs are at most one em wide.
  if (codeUnit >= 0x3000 && codeUnit <= 0x9fff) return UNITS_PER_EM;
  // The high surrogate has the advance of its pair.
  if (codeUnit >= 0xdc00 && codeUnit <= 0xdfff) return 0;
  return punctuation[codeUnit - 0x2000] ?? FALLBACK_ADVANCE;
}

/** Returns the advance width of `text` in ems of Pretendard, without kerning. */
export function measureText(text: string, weight: FontWeight): number {
  const { alphabetic } = fontMetrics[weight];
  let advance = 0;
  // Iterating over code points would allocate a string for each, in the innermost loop of every layout.
  for (let index = 0; index < text.length; index++) {
    const codeUnit = text.charCodeAt(index);
    advance += alphabetic[codeUnit] ?? getNonAlphabeticAdvance(codeUnit, weight);
  }
  return advance / UNITS_PER_EM;
}
