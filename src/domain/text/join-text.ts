/** Joins the non-empty `parts`, as in `Chemistry · Lab 2`. */
export function joinText(parts: readonly (string | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
