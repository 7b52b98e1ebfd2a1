import { isBreakTitle } from '@/domain/import/break-title';

/** A formula shows `0` for an empty cell, and `#N/A` for a failed lookup. */
const FREE_PATTERN =
  /^(?:[\p{Pd}\p{Cf}\s.·_/]*|x|0|#?n\/a|none|null|free(?: period)?|no class|frei(?:stunde)?|libre|공강|없음|なし|空き|无)$/iu;
const DITTO_PATTERN = /^(?:["〃”″↑↓^]|[─━]?[→▷]|''|ditto|same as above|\(?cont(?:\.|'d|inued)\)?|상동|同上)$/i;
const LUNCH_PATTERN = /lunch|mittag|déjeuner|repas|almuerzo|comida|점심|중식|昼|給食|午[休餐饭]/i;
const MAX_BREAK_LENGTH = 60;

/** Returns true for text such as `Lunch 12:30`, `— BREAK —` or `점 심 시 간`. */
export function isBreakText(text: string): boolean {
  return text !== '' && text.length <= MAX_BREAK_LENGTH && isBreakTitle(text);
}

export function isLunchText(text: string): boolean {
  return LUNCH_PATTERN.test(text.replace(/\s/g, ''));
}

export function isFreeText(text: string): boolean {
  return FREE_PATTERN.test(text);
}

/** Returns true for a mark that repeats the class of the previous period. */
export function isDittoText(text: string): boolean {
  return DITTO_PATTERN.test(text);
}
