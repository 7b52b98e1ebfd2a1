import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import { createId } from '@/domain/common/id';
import { getUsualPeriods } from '@/domain/schedule/session-time';
import type { Schedule } from '@/domain/schedule/types';
import { describeEditError } from '@/domain/text/edit-error-text';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { describeSetupError } from '@/domain/text/period-text';
import { describePatternColumn } from '@/domain/text/rotation-text';
import type { IsoDate } from '@/domain/time/date';
import type { EditOutcome } from '@/domain/timetable/edit-error';
import { applySuggestedNames } from '@/domain/timetable/periods/bell-names';
import {
  compareSessionTimes,
  countOrphans,
  findBlockedMove,
  type OrphanPolicy,
  savePeriods,
} from '@/domain/timetable/periods/period-edits';
import {
  addBellDraft,
  type BellDraft,
  createPeriodsDraft,
  isSameDraft,
  listBellDrafts,
  type PeriodsDraft,
  updateBellDraft,
} from '@/domain/timetable/periods/periods-draft';
import { useActiveTimetable, useAppStore } from '@/store/hooks';
import { useLocalizer } from '@/ui/use-localizer';

type PeriodsDraftState = {
  draft: PeriodsDraft;
  setDraft: (draft: PeriodsDraft) => void;
  /** Those of `draft` as they would be stored. */
  bellDrafts: BellDraft[];
  /** How many classes a save would move, leave in a period that is not held, and leave without any period. */
  sessionCounts: { moved: number; unheld: number; orphaned: number };
  hasChanges: boolean;
  isSaved: boolean;
  errorMessage: string | null;
  /** Returns null when the draft is refused, and sets `errorMessage`. */
  saveDraft: (orphanPolicy: OrphanPolicy) => EditOutcome | null;
};

function createInitialDraft(schedule: Schedule, newTimesDate: IsoDate | undefined): PeriodsDraft {
  const draft = createPeriodsDraft(schedule);
  const id = createId();
  return newTimesDate ? updateBellDraft(addBellDraft(draft, id), id, { dates: [newTimesDate] }) : draft;
}

function describeInvalidTimes(bellDrafts: BellDraft[], localizer: Localizer): string | null {
  for (const { name, setup } of bellDrafts) {
    const message = describeSetupError(setup, localizer);
    const prefix = bellDrafts.length > 1 ? name || localizer.translate('periods.usual') : null;
    if (message !== null) return joinText([prefix, message], ': ');
  }
  return null;
}

function describeBlockedMove(schedule: Schedule, edited: Schedule, localizer: Localizer): string | null {
  const move = findBlockedMove(schedule, edited);
  if (!move) return null;
  return localizer.translate('periods.errors.cannotMove', {
    subject: move.session.subject,
    day: describePatternColumn(edited, move.overlap, 'long', localizer),
    reason: describeEditError({ code: 'overlap', ...move.overlap }, localizer),
  });
}

/** With `newTimesDate`, the draft ends with a new bell schedule for that date. */
export function usePeriodsDraft(newTimesDate?: IsoDate): PeriodsDraftState {
  const localizer = useLocalizer();
  const { editSchedule } = useAppStore();
  const { id: timetableId, schedule } = useActiveTimetable();
  const [original] = useState(schedule);
  const [initialDraft] = useState(() => createInitialDraft(schedule, newTimesDate));
  const [draft, setDraft] = useState(initialDraft);
  const [failure, setFailure] = useState<{ draft: PeriodsDraft; message: string } | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  const namedDraft = applySuggestedNames(draft, localizer);
  const bellDrafts = listBellDrafts(namedDraft);
  const preview = savePeriods(original, { draft, original, orphanPolicy: 'delete' });
  const { movedSessions, unheldSessions } = compareSessionTimes(original, preview);

  function refuseDraft(message: string): null {
    setFailure({ draft, message });
    return null;
  }

  function saveDraft(orphanPolicy: OrphanPolicy): EditOutcome | null {
    // School year can lead to a second Periods screen, after whose save the period indexes of this draft are stale.
    if (!isEqual(getUsualPeriods(schedule), getUsualPeriods(original)))
      return refuseDraft(describeEditError({ code: 'conflict' }, localizer));
    const edited = savePeriods(schedule, { draft: namedDraft, original, orphanPolicy });
    const message = describeInvalidTimes(bellDrafts, localizer) ?? describeBlockedMove(schedule, edited, localizer);
    if (message !== null) return refuseDraft(message);
    const outcome = editSchedule(timetableId, () => edited);
    if (!outcome.ok) return refuseDraft(describeEditError(outcome.error, localizer));
    setIsSaved(true);
    return outcome;
  }

  return {
    draft,
    setDraft,
    bellDrafts,
    sessionCounts: {
      moved: movedSessions.length,
      unheld: unheldSessions.length,
      orphaned: countOrphans(original, draft),
    },
    hasChanges: !isSameDraft(draft, initialDraft),
    isSaved,
    errorMessage: failure?.draft === draft && !isSaved ? failure.message : null,
    saveDraft,
  };
}
