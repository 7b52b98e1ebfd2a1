// SKELETON
export type ImageExporter = object;
