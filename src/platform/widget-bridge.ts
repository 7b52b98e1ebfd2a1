// SKELETON
export type WidgetBridge = object;
