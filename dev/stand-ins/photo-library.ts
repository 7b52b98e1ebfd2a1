import type { PhotoLibrary } from '@/platform/photo-library';

// SKELETON
export function createPhotoLibrary(): PhotoLibrary {
  return {} as PhotoLibrary;
}
