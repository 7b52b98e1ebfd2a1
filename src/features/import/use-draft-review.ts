import { useState } from 'react';

import { type Candidate, listCandidates, listSelectedSessions, toggleCandidate } from '@/domain/import/draft-review';
import type { ImportedTimetable } from '@/domain/import/imported-timetable';
import { acceptDaysOff } from '@/domain/import/offered-days-off';
import type { ClassSession, DaysOff } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';
import type { TimetableDraft } from '@/domain/timetable/app-data';

export type DraftReview = {
  candidates: Candidate[];
  toggleSession: (session: ClassSession) => void;
  acceptedDaysOff: DaysOff[];
  toggleDaysOff: (daysOff: DaysOff) => void;
  setEndDate: (endDate: IsoDate | null) => void;
  /** The imported draft with the user's choices. */
  selectedDraft: TimetableDraft;
  isEdited: boolean;
};

/** The user's choice of classes, days off and last day for an imported file. */
export function useDraftReview({ draft, notices, seriesEntries }: ImportedTimetable): DraftReview {
  const { schedule } = draft;
  const [initialCandidates] = useState(() => listCandidates(schedule, notices, seriesEntries));
  const [candidates, setCandidates] = useState(initialCandidates);
  const [acceptedDaysOff, setAcceptedDaysOff] = useState<DaysOff[]>([]);
  const [endDate, setEndDate] = useState(schedule.term.endDate);

  function toggleSession(session: ClassSession): void {
    setCandidates((current) => toggleCandidate(schedule, current, session));
  }

  function toggleDaysOff(daysOff: DaysOff): void {
    setAcceptedDaysOff((current) =>
      current.includes(daysOff) ? current.filter((other) => other !== daysOff) : [...current, daysOff],
    );
  }

  const selectedSchedule = acceptedDaysOff.reduce(acceptDaysOff, {
    ...schedule,
    term: { ...schedule.term, endDate },
    sessions: listSelectedSessions(candidates),
  });
  return {
    candidates,
    toggleSession,
    acceptedDaysOff,
    toggleDaysOff,
    setEndDate,
    selectedDraft: { ...draft, schedule: selectedSchedule },
    isEdited: candidates !== initialCandidates || acceptedDaysOff.length > 0 || endDate !== schedule.term.endDate,
  };
}
