import { type Weekday, WEEKDAYS } from '@/domain/time/date';

/** The folded spellings of Monday to Sunday in English, German, French, Spanish, Korean, Japanese and Chinese. */
const SPELLINGS_BY_LANGUAGE = [
  [
    'monday mon mo',
    'tuesday tues tue tu',
    'wednesday weds wed we',
    'thursday thurs thur thu th',
    'friday fri fr',
    'saturday sat sa',
    'sunday sun su',
  ],
  ['montag mo', 'dienstag di', 'mittwoch mi', 'donnerstag do', 'freitag fr', 'samstag sonnabend sa', 'sonntag so'],
  [
    'lundi lun lu',
    'mardi mar ma',
    'mercredi mer me',
    'jeudi jeu je',
    'vendredi ven ve',
    'samedi sam sa',
    'dimanche dim di',
  ],
  [
    'lunes lun lu',
    'martes mar ma',
    'miercoles mie mi',
    'jueves jue ju',
    'viernes vie vi',
    'sabado sab sa',
    'domingo dom do',
  ],
  [...'월화수목금토일'].map((day) => `${day} ${day}요일`),
  [...'月火水木金土日'].map((day) => `${day} ${day}曜 ${day}曜日`),
  [...'一二三四五六', '日天'].map((days) => days.replace(/./g, '$& 周$& 週$& 星期$& 礼拜$& 禮拜$& ').trim()),
];
const LANGUAGES = SPELLINGS_BY_LANGUAGE.map(
  (spellings) =>
    new Map(WEEKDAYS.flatMap((weekday) => spellings[weekday - 1]!.split(' ').map((name) => [name, weekday]))),
);
/** The first language wins where two share a spelling. */
const WEEKDAYS_BY_NAME = new Map(LANGUAGES.flatMap((language) => [...language]).reverse());

/** A single letter is ambiguous, so it counts only within a whole week. */
const INITIAL_PATTERN = /^(?:[mtwrfsdlxjv]|tu|th|sa|su)$/;
const WEEK_OF_INITIALS_PATTERN = /^(su?,|d,)?(?:m,tu?,w,(?:th?|r),f|m,d,m,d,f|l,m,[mx],j,v)(?:,sa?(?:,su?|,d)?)?$/;
/** The codes of course lists, as in `MWF`, `TTh` and `MoWeFr`. */
const CODE_PATTERN = /mo?|tu|we?|th|t|r|fr?|sa|su|s|u/g;
const WEEKDAYS_BY_LETTER: Record<string, Weekday> = { m: 1, t: 2, w: 3, r: 4, f: 5, s: 6, u: 7 };

/** `word` must be folded. */
export function findWeekday(word: string): Weekday | undefined {
  return WEEKDAYS_BY_NAME.get(word.replace(/(day|tag|di)s$/, '$1'));
}

/** Returns the weekday of each folded word of one row, where `do` is a Thursday in German and a Sunday in Spanish. */
export function findWeekdays(words: readonly string[]): (Weekday | undefined)[] {
  const initials = WEEK_OF_INITIALS_PATTERN.exec(words.filter((word) => INITIAL_PATTERN.test(word)).join());
  if (initials) {
    const remainingWeekdays: Weekday[] = initials[1] ? [7, ...WEEKDAYS] : [...WEEKDAYS];
    return words.map((word) => (INITIAL_PATTERN.test(word) ? remainingWeekdays.shift() : undefined));
  }
  const names = words.filter((word) => word !== '' && findWeekday(word));
  const language = LANGUAGES.find((candidate) => names.every((name) => candidate.has(name)));
  return words.map((word) => (language ? language.get(word) : findWeekday(word)));
}

/** Returns the weekdays of a folded `word` that is a name or a run of codes, and otherwise none. */
export function parseWeekdayWord(word: string): Weekday[] {
  const weekday = findWeekday(word);
  if (weekday) return [weekday];
  const codes: string[] = word.match(CODE_PATTERN) ?? [];
  return codes.join('') === word ? codes.flatMap((code) => WEEKDAYS_BY_LETTER[code] ?? findWeekday(code) ?? []) : [];
}
