/** Returns an identifier that is unique on this device. It is not a secret, and Hermes has no secure random source. */
export function createId(): string {
  return Math.random().toString(36).slice(2, 10) + Math.random().toString(36).slice(2, 10);
}
