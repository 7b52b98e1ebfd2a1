import type { ImageExporter } from '@/platform/image-exporter';

// SKELETON
export function createImageExporter(): ImageExporter {
  return {} as ImageExporter;
}
