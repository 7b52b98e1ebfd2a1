import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';

import type { ReminderText } from './reminder';
import type { LabelledOccurrence } from './slots';

export function describeClasses(occurrences: LabelledOccurrence[], localizer: Localizer): ReminderText {
  const lines = occurrences.map(({ label, subject, location, startMin }) =>
    joinText([label, occurrences.length > 1 ? subject : null, localizer.formatTime(startMin), location]),
  );
  return { title: joinText([...new Set(occurrences.map(({ subject }) => subject))]), body: lines.join('\n') };
}
