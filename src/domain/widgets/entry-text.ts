import type { Localizer } from '@/domain/text/localizer';

import type { ShownClass } from './shown-class';
import type { WidgetEntry } from './snapshot-format';

/** Returns `text` or `text (Test)`. The tag is last, so that a line that is too long loses it before the location. */
export function appendTag(text: string, { tagText }: ShownClass): string {
  return tagText ? `${text} (${tagText})` : text;
}

/** Returns the fields with which an entry names a class. */
export function getNamingFields(
  { subject, location, periodNumbers, tagText, note }: ShownClass,
  { translate }: Localizer,
): Pick<WidgetEntry, 'periodText' | 'title' | 'tagText' | 'subtitle' | 'note'> {
  const periodText = periodNumbers && translate('common.period', { number: periodNumbers });
  return { periodText, title: subject, tagText, subtitle: location, note };
}
