import { findOverlappingSession } from '@/domain/schedule/overlap';
import type { SessionDraft } from '@/domain/schedule/types';
import type { ImportNotice } from '@/domain/timetable/timetable-draft';

import { type Candidate, listSelectedSessions } from './draft-review';

type Reason = ImportNotice['reason'] | 'deselected';

type TitleRow = { kind: 'title'; key: string; title: string };
/** An unselected class. `conflict` is a selected session that overlaps it. */
type CandidateRow = { kind: 'candidate'; key: string; candidate: Candidate; conflict?: SessionDraft };

export type NoticeRow = { kind: 'heading'; key: Reason } | TitleRow | CandidateRow;

/** Lists everything that is left out or shortened, under one heading for each reason. Selectable classes come first. */
export function listNoticeRows(notices: readonly ImportNotice[], candidates: readonly Candidate[]): NoticeRow[] {
  return [...listCandidateRows(candidates), ...listTitleRows(notices)];
}

function addHeading(reason: Reason, rows: NoticeRow[]): NoticeRow[] {
  return rows.length > 0 ? [{ kind: 'heading', key: reason }, ...rows] : [];
}

function listCandidateRows(candidates: readonly Candidate[]): NoticeRow[] {
  const selectedSessions = listSelectedSessions(candidates);
  const rows = candidates
    .filter(({ isSelected }) => !isSelected)
    .map((candidate): CandidateRow => {
      const conflict = findOverlappingSession(candidate.session, selectedSessions);
      return { kind: 'candidate', key: String(candidate.index), candidate, conflict };
    });
  const overlapRows = rows.filter(({ conflict }) => conflict);
  const deselectedRows = rows.filter(({ conflict }) => !conflict);
  return [...addHeading('overlap', overlapRows), ...addHeading('deselected', deselectedRows)];
}

function listTitleRows(notices: readonly ImportNotice[]): NoticeRow[] {
  const titleNotices = notices.filter((notice) => notice.reason !== 'overlap');
  return [...new Set(titleNotices.map(({ reason }) => reason))].flatMap((reason) => {
    const rows = titleNotices
      .filter((notice) => notice.reason === reason)
      .map(({ title }, index): TitleRow => ({ kind: 'title', key: `${reason}-${index}`, title }));
    return addHeading(reason, rows);
  });
}
