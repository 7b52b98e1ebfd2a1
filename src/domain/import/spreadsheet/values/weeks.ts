import { foldText } from './fold-text';

/** `numbers` count from 1. With `isCyclic` they are weeks of a rotation, such as B or even, and never weeks of a term. */
export type Weeks = { numbers: number[]; isCyclic: boolean; text: string };

const MAX_WEEK_NUMBER = 53;
const MAX_TEXT_LENGTH = 160;
const LETTERS = 'abcd';
const WEEK_WORD_PATTERN = /\b(?:weeks?|wks?|wochen?|kw|semaines?|semanas?)(?![a-z])|주차?|週目?|周[次数]?/g;
const ODD_PATTERN = /\b(?:odd|ungerade|impaires?|impar(?:es)?)\b|홀수|奇数|[单單]/;
const EVEN_PATTERN = /\b(?:even|gerade|paires?|par(?:es)?)\b|짝수|偶数|[双雙]/;
const EVERY_WEEK_PATTERN = /^(?:|ab|all|both|weekly|every(?: week)?|매주|毎週|每周|全周?)$/i;

export function namesEveryWeek(text: string): boolean {
  return EVERY_WEEK_PATTERN.test(text);
}

function matchesParity(text: string, weekNumber: number): boolean {
  return !(weekNumber % 2 === 0 ? ODD_PATTERN : EVEN_PATTERN).test(text);
}

function removeParity(text: string): string {
  return text.replace(ODD_PATTERN, '').replace(EVEN_PATTERN, '').replace(/\s/g, '').replace(/^-|-$/g, '');
}

/** Returns the weeks of `3`, `1-8` or `1-15 odd`, and none for any other `item`. */
function listWeekNumbers(item: string): number[] {
  const match = /^w?(\d\d?)(?:-w?(\d\d?))?$/.exec(removeParity(item));
  const first = Number(match?.[1]);
  const last = Number(match?.[2] ?? first);
  if (!match || first < 1 || last > MAX_WEEK_NUMBER) return [];
  return Array.from({ length: last - first + 1 }, (_, index) => first + index).filter((number) =>
    matchesParity(item, number),
  );
}

/** Parses the cell of a week column, such as `A`, `odd`, `1-8, 10` or `1-15周(单)`. */
export function parseWeeks(text: string): Weeks | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const items = foldText(text)
    .replace(WEEK_WORD_PATTERN, ' ')
    .replace(/[第제.:()[\]{}]|\bonly\b/g, ' ')
    .split(/[,;、&+/]|\band\b/);
  const values = items.filter((item) => removeParity(item) !== '');
  const parityText = items.filter((item) => removeParity(item) === '').join();

  if (values.length === 0) {
    const numbers = [1, 2].filter((number) => matchesParity(parityText, number));
    return numbers.length === 1 ? { numbers, isCyclic: true, text } : undefined;
  }
  if (values.every((value) => /^[a-d]$/.test(removeParity(value))))
    return {
      numbers: [...new Set(values.map((value) => LETTERS.indexOf(removeParity(value)) + 1))].sort(),
      isCyclic: true,
      text,
    };

  const lists = values.map(listWeekNumbers);
  const numbers = [...new Set(lists.flat())].filter((number) => matchesParity(parityText, number));
  if (numbers.length === 0 || lists.some((list) => list.length === 0)) return undefined;
  return { numbers: numbers.sort((first, second) => first - second), isCyclic: false, text };
}

/** Like `parseWeeks`, for text that has to say "week" itself, as `Week A` and `1-8주` do. */
export function parseNamedWeeks(text: string): Weeks | undefined {
  return text.toLowerCase().search(WEEK_WORD_PATTERN) >= 0 ? parseWeeks(text) : undefined;
}
