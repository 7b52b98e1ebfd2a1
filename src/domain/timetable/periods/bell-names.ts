import { listHeldPeriods } from '@/domain/schedule/session-time';
import type { Localizer } from '@/domain/text/localizer';
import { MAX_NAME_LENGTH } from '@/domain/timetable/limits';
import { nameSchema } from '@/domain/timetable/schemas';

import type { PeriodSetup } from './period-setup';
import { type BellDraft, getUsualSetup, type PeriodsDraft } from './periods-draft';

/** Returns `name` within the length limit, with a number after it when `usedNames` has it. */
export function createUniqueName(name: string, usedNames: readonly string[]): string {
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? '' : ` ${number}`;
    const candidate = nameSchema.parse(name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix);
    if (!usedNames.includes(candidate)) return candidate;
  }
}

function getFirstStartMin({ periods }: PeriodSetup): number {
  return listHeldPeriods(periods)[0]?.startMin ?? 0;
}

function suggestName({ setup, weekdays }: BellDraft, usualSetup: PeriodSetup, localizer: Localizer): string {
  if (getFirstStartMin(setup) > getFirstStartMin(usualSetup)) return localizer.translate('periods.names.lateStart');
  if (weekdays.length === 0) return localizer.translate('periods.names.specialDay');
  return weekdays.map((weekday) => localizer.formatWeekday(weekday, weekdays.length > 1 ? 'short' : 'long')).join(', ');
}

/** Names each bell schedule but the usual one that the user has not named, after its start or its weekdays. */
export function applySuggestedNames(draft: PeriodsDraft, localizer: Localizer): PeriodsDraft {
  const usedNames = draft.bellDrafts.map(({ name }) => name);
  const bellDrafts = draft.bellDrafts.map((bellDraft) => {
    if (bellDraft.setup.isUsual || bellDraft.name !== '') return bellDraft;
    const name = createUniqueName(suggestName(bellDraft, getUsualSetup(draft), localizer), usedNames);
    usedNames.push(name);
    return { ...bellDraft, name };
  });
  return { ...draft, bellDrafts };
}
