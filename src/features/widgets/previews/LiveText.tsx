import { useLocalizer } from '@/ui/use-localizer';

import type { PreviewProps } from './preview-props';
import { usePreviewMinute, useTimer } from './use-timer';

/** `18:00 left`, inside a text. */
export function TimerPhrase({ preview }: PreviewProps): string | undefined {
  return useTimer(preview)?.phrase;
}

/** The system's clock, inside a text. */
export function ClockTime({ preview }: PreviewProps): string {
  const minute = usePreviewMinute(preview);
  return useLocalizer().formatShortTime(minute);
}
