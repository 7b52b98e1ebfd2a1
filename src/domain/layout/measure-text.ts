import fontMetrics from './font-metrics.json';

export type FontWeight = keyof typeof fontMetrics;

const UNITS_PER_EM = 1000;
/** Emoji and other glyphs come from system fonts of unknown width, so they get an upper bound. */
const FALLBACK_ADVANCE = 1400;

function getAdvance(codePoint: number, weight: FontWeight): number {
  const { alphabetic, punctuation, hangul } = fontMetrics[weight];
  if (codePoint < alphabetic.length) return alphabetic[codePoint] ?? FALLBACK_ADVANCE;
  if (codePoint >= 0xac00 && codePoint <= 0xd7a3) return hangul;
  // Kana, Hangul letters and CJK ideographs are at most one em wide.
  if (codePoint >= 0x3000 && codePoint <= 0x9fff) return UNITS_PER_EM;
  return punctuation[codePoint - 0x2000] ?? FALLBACK_ADVANCE;
}

/** Returns the advance width of `text` in ems of Pretendard, without kerning. */
export function measureText(text: string, weight: FontWeight): number {
  let advance = 0;
  for (const character of text) advance += getAdvance(character.codePointAt(0) ?? 0, weight);
  return advance / UNITS_PER_EM;
}
