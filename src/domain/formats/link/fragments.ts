/** The smallest payload encodes to more than 32 characters, which excludes hashtags and room numbers such as `#12`. */
const FRAGMENT_PATTERN = /#[\w-]{32,}/g;

/** Returns each run of base64url characters in `text` that follows a `#` and is long enough to hold a payload. */
export function listLinkFragments(text: string): string[] {
  return (text.match(FRAGMENT_PATTERN) ?? []).map((match) => match.slice(1));
}
