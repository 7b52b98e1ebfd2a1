// Hermes and browsers have both functions, but React Native's types declare neither.
declare function atob(base64: string): string;
declare function btoa(binary: string): string;

/** Returns `bytes` in the URL-safe alphabet of RFC 4648, without padding. */
export function encodeBase64Url(bytes: Uint8Array): string {
  const binary = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return btoa(binary).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

/** Throws when `text` is not base64url. */
export function decodeBase64Url(text: string): Uint8Array {
  const base64 = text.replace(/-/g, '+').replace(/_/g, '/');
  const binary = atob(base64.padEnd(Math.ceil(base64.length / 4) * 4, '='));
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}
