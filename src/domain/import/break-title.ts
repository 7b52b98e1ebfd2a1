/** Each pattern matches a whole title in lower case, without its numbers, spaces and punctuation. */
const BREAK_PATTERNS = [
  /^(?:morning|afternoon|short|long|lunch|tea|coffee|snack|nutrition)?(?:break|recess|interval)(?:time|hour)?$/,
  /^(?:[a-d]|first|second|third)?(?:lunch|brunch|passing)(?:time|hour|period|[a-d])?$/,
  /^(?:mittags|frühstücks|hof|große|grosse|kleine)?pause$|^mittagessen$/,
  /^(?:pause)?(?:déjeuner|méridienne)$|^(?:récré|récréation|repas|cantine)$/,
  /^(?:recreo|receso|descanso|almuerzo|comida)$/,
  /^(?:점심|중식|석식|저녁|쉬는|휴식)(?:시간|식사)?$/,
  /^(?:昼休み|昼食|休み時間|休憩|給食|午休|午餐|午饭|休息|大?课间)$/,
];

/** Returns true when `text` names a break or a meal and nothing else, as `Lunch (45 min)` and `Break 10B/Zb1` do. */
export function isBreakTitle(text: string): boolean {
  const letters = text.toLowerCase().replace(/\d+\s*(?:[ap]m|min(?:ute)?s?|분)|\d[\w./]*|\P{L}/gu, '');
  return BREAK_PATTERNS.some((pattern) => pattern.test(letters));
}
