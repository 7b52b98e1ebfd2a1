/** A date as a cell has it. With `isOrderAmbiguous`, as in `03/04/2027`, `day` and `month` may be the other way round. */
export type WrittenDate = { year: number | null; month: number; day: number; isOrderAmbiguous: boolean; text: string };

/** The folded names of January to December in English, German, French and Spanish. */
const MONTH_SPELLINGS = [
  'jan(?:uary?|v|vier)?|ene(?:ro)?',
  'feb(?:ruary?|rero)?|fevr?(?:ier)?',
  'mar(?:ch|zo?|s)?|mrz',
  'a[pvb]r(?:il)?',
  'ma(?:yo?|i)',
  'jun(?:e|io?)?|juin',
  'jul(?:y|io?)?|juil(?:let)?',
  'aug(?:ust)?|aout|ago(?:sto)?',
  'sept?(?:ember|i?embre)?',
  'o[ck]t(?:ober|[ou]bre)?',
  'nov(?:ember|i?embre)?',
  'de[cz](?:ember|embre)?|dic(?:iembre)?',
];
const MONTH_PATTERNS = MONTH_SPELLINGS.map((spelling) => new RegExp(`^(?:${spelling})$`));
const MONTH = String.raw`(${MONTH_SPELLINGS.join('|')})\b\.?`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th|er)?`;
const YEAR_SUFFIX = String.raw`(?:(?:,? (?:de )?(?=\d{4})|[-/])(\d{4}|\d\d)\b(?!:))?`;
const CENTURY = 2000;

/** `fields` has a letter for each group: year, month or day. `?` marks an order that depends on the region. */
const DATE_FORMATS = [
  { fields: 'ymd', pattern: /\b(20\d\d)-(\d\d?)-(\d\d?)(?:t(?=\d))?/g },
  { fields: 'ymd', pattern: /\b(20\d\d)[./년年] ?(\d\d?)[./월月] ?(\d\d?)[.일日]?/g },
  { fields: 'ymd', pattern: /\b(20\d\d)([01]\d)([0-3]\d)\b/g },
  { fields: 'dmy', pattern: /\b(\d\d?)\. ?(\d\d?)\.( ?20\d\d|[2-9]\d)\b/g },
  { fields: 'dmy?', pattern: /\b(\d\d?)[-/](\d\d?)[-/](20\d\d|[2-9]\d)\b/g },
  { fields: 'dmy', pattern: new RegExp(String.raw`\b${DAY}[-./ ]*(?:of |de )?${MONTH}${YEAR_SUFFIX}`, 'g') },
  { fields: 'mdy', pattern: new RegExp(String.raw`\b${MONTH} ?${DAY}\b(?![:/.]\d)${YEAR_SUFFIX}`, 'g') },
  { fields: 'md', pattern: /(\d\d?)[월月] ?(\d\d?)[일日]/g },
  { fields: 'dm', pattern: /\b(\d\d?)\.(\d\d?)\.(?!\d)/g },
  { fields: 'dm?', pattern: /\b(\d\d?)\/(\d\d?)\b(?!:)/g },
];

function createWrittenDate(fields: string, text: string, groups: readonly (string | undefined)[]): WrittenDate {
  const [year, month = '', day] = [...'ymd'].map((field) => groups[fields.indexOf(field)]);
  return {
    year: year ? CENTURY + (Number(year) % 100) : null,
    month: Number(month) || MONTH_PATTERNS.findIndex((pattern) => pattern.test(month)) + 1,
    day: Number(day),
    isOrderAmbiguous: fields.endsWith('?'),
    text,
  };
}

/** Returns the dates in the folded `text`, and the text without them. */
export function extractDates(text: string): { dates: WrittenDate[]; remainder: string } {
  const dates: WrittenDate[] = [];
  let remainder = text;
  for (const { fields, pattern } of DATE_FORMATS) {
    if (!/\d/.test(remainder)) break;
    remainder = remainder.replace(pattern, (match: string, ...groups: string[]) => {
      dates.push(createWrittenDate(fields, match, groups));
      return ' ';
    });
  }
  return { dates, remainder };
}
