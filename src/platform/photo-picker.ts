// SKELETON
export type PhotoPicker = object;
