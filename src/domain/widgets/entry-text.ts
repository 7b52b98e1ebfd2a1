import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';

import type { ShownClass } from './shown-class';
import type { WidgetEntry } from './snapshot-format';

/** Returns `Math` or `Math (Test)`, for a line of text that has no place for a separate tag. */
export function getTaggedSubject({ subject, tagText }: ShownClass): string {
  return tagText ? `${subject} (${tagText})` : subject;
}

/** Returns the fields with which an entry names a class. */
export function getNamingFields(
  { subject, location, periodNumbers, tagText, note }: ShownClass,
  { translate }: Localizer,
): Pick<WidgetEntry, 'periodText' | 'title' | 'tagText' | 'subtitle' | 'note'> {
  const periodText = periodNumbers && translate('common.period', { number: periodNumbers });
  return { periodText, title: subject, tagText, subtitle: location, note };
}
