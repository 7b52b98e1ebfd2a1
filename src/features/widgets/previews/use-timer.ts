import { getMinuteOfDay } from '@/domain/time/minutes';
import { createTimerStill, type TimerStill } from '@/domain/widgets/previews';
import { useAppState } from '@/store/hooks';

import type { WidgetPreview } from './preview-props';

// Both hooks can re-render every minute, so only leaf components use them.

export function usePreviewMinute({ fixedMinute }: WidgetPreview): number {
  return useAppState(({ now }) => fixedMinute ?? getMinuteOfDay(now));
}

export function useTimer(preview: WidgetPreview): TimerStill | null {
  const minute = usePreviewMinute(preview);
  return preview.entry.countdown && createTimerStill(preview.entry.countdown, minute);
}
