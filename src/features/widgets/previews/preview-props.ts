import type { WidgetState } from '@/domain/widgets/widget-state';

/** Without `fixedMinute`, the timers follow the clock. */
export type WidgetPreview = WidgetState & { fixedMinute: number | undefined };

export type PreviewProps = { preview: WidgetPreview };
