// @types/qrcode references Node's types, which would let APIs that Hermes lacks pass the type check.
declare module 'qrcode' {
  export function create(
    segments: { data: string; mode: 'byte' }[],
    options: { errorCorrectionLevel: 'L'; maskPattern: number },
  ): { modules: { size: number; data: Uint8Array } };
}
