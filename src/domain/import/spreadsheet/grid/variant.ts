import { parseNamedWeeks, type Weeks } from '@/domain/import/spreadsheet/values/weeks';
import { joinText } from '@/domain/text/join-text';

/** What tells apart two grids, columns or rows for the same day and time: their weeks, or else the name of a group. */
export type Variant = { weeks?: Weeks; group: string };

export function parseVariant(name: string): Variant {
  const weeks = parseNamedWeeks(name);
  return { weeks, group: weeks ? '' : name };
}

/** Returns a variant for each of `count` grids. They are numbered unless `names` has a distinct name for each. */
export function listVariants(names: readonly string[], count: number): Variant[] {
  const isNamed = names.length === count && new Set(names.filter(Boolean)).size === count;
  return Array.from({ length: count }, (_, index) => parseVariant(isNamed ? names[index]! : String(index + 1)));
}

/** The last of `variants` that has weeks decides them. */
export function mergeVariants(variants: readonly (Partial<Variant> | undefined)[]): Variant {
  return {
    weeks: variants.flatMap((variant) => variant?.weeks ?? []).at(-1),
    group: joinText(variants.map((variant) => variant?.group)),
  };
}
