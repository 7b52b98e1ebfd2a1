// SKELETON
export type QrScanner = object;
