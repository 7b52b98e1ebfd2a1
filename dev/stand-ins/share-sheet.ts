import type { ShareSheet } from '@/platform/share-sheet';

// SKELETON
export function createShareSheet(): ShareSheet {
  return {} as ShareSheet;
}
