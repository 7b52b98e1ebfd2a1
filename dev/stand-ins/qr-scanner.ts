import type { QrScanner } from '@/platform/qr-scanner';

// SKELETON
export function createQrScanner(): QrScanner {
  return {} as QrScanner;
}
