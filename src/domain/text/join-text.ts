/** Joins the non-empty `parts`, as in `Chemistry · Lab 2`. */
export function joinText(parts: readonly (string | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** Joins the elements of `parts` that differ from the element of `otherParts` at the same index. */
export function joinDifferingParts(parts: readonly string[], otherParts: readonly string[]): string {
  return joinText(parts.filter((part, index) => part !== otherParts[index]));
}
