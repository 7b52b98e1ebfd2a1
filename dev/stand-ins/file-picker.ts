import type { FilePicker } from '@/platform/file-picker';

// SKELETON
export function createFilePicker(): FilePicker {
  return {} as FilePicker;
}
