// Hermes has TextEncoder, but React Native's types do not declare it.
declare const TextEncoder: new () => { encode: (text: string) => Uint8Array };

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}
