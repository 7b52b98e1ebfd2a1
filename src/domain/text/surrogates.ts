const SURROGATE_PATTERN = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;

/** Swift's JSON decoder rejects a whole widget snapshot for one unpaired surrogate. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATE_PATTERN, (_match, pair?: string) => pair ?? '\uFFFD');
}
