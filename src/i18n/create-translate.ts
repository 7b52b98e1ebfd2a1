import type { ParseKeys, TFunction } from 'i18next';

import { memoize } from '@/domain/common/memoize';

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/;

/**
 * Returns `t` for `count` and `{{name}}` values only, with each string and plural form resolved once. A widget snapshot
 * needs thousands of texts, and i18next resolves the language and the key again in every call.
 */
export function createTranslate(t: TFunction): TFunction {
  // The parts alternate between literal text and placeholder names.
  const getParts = memoize((key: ParseKeys) =>
    memoize((count: number | undefined) => t(key, { count, skipInterpolation: true }).split(PLACEHOLDER_PATTERN)),
  );

  function translate(key: ParseKeys, values: { count?: number; [name: string]: unknown } = {}): string {
    return getParts(key)(values.count).reduce(
      (text, part, index) => text + (index % 2 === 0 ? part : (values[part] ?? '')),
    );
  }

  return translate as TFunction;
}
