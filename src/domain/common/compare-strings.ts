/** Orders by UTF-16 code unit, so the result is the same in every locale. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
