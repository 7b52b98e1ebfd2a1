import type { PhotoPicker } from '@/platform/photo-picker';

// SKELETON
export function createPhotoPicker(): PhotoPicker {
  return {} as PhotoPicker;
}
