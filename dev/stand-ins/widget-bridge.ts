import type { WidgetBridge } from '@/platform/widget-bridge';

// SKELETON
export function createWidgetBridge(): WidgetBridge {
  return {} as WidgetBridge;
}
