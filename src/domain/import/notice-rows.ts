import { groupByKey } from '@/domain/common/group-by-key';
import type { ClassSession, DaysOff, Schedule } from '@/domain/schedule/types';

import { areConflicting, type Candidate } from './draft-review';
import type { ImportNotice, TitleNotice } from './notice-list';

type Reason = ImportNotice['reason'] | 'deselected';

/** `conflict` is a selected session that overlaps the unselected `session`. */
type Entry = { reason: Reason } & (
  | { kind: 'title'; notice: TitleNotice }
  | { kind: 'daysOff'; daysOff: DaysOff }
  | { kind: 'session'; session: ClassSession; sessions: ClassSession[]; conflict: ClassSession | undefined }
);

export type NoticeRow = { key: string } & (Entry | { kind: 'heading'; reason: Reason });

/**
 * Lists everything that `selectedSchedule` leaves out or shortens, under one heading for each reason. What the user can
 * add comes first.
 */
export function listNoticeRows(
  selectedSchedule: Schedule,
  notices: readonly ImportNotice[],
  candidates: readonly Candidate[],
): NoticeRow[] {
  const sessionRows = candidates
    .filter(({ isSelected }) => !isSelected)
    .map((candidate): NoticeRow => {
      const { session, sessions } = candidate;
      const conflict = candidates.find(
        (other) => other.isSelected && areConflicting(selectedSchedule, candidate, other),
      )?.session;
      return {
        kind: 'session',
        key: session.id,
        reason: conflict ? 'overlap' : 'deselected',
        session,
        sessions,
        conflict,
      };
    })
    .sort((first, second) => Number(second.reason === 'overlap') - Number(first.reason === 'overlap'));
  const daysOffRows = notices
    .filter((notice) => notice.reason === 'daysOff')
    .map((notice, index): NoticeRow => ({ kind: 'daysOff', key: `daysOff-${index}`, ...notice }));
  const titleRows = notices
    .filter((notice) => 'title' in notice)
    .sort((first, second) => Number(first.reason === 'textShortened') - Number(second.reason === 'textShortened'))
    .map((notice, index): NoticeRow => ({ kind: 'title', key: `title-${index}`, reason: notice.reason, notice }));

  const rowsByReason = groupByKey([...sessionRows, ...daysOffRows, ...titleRows], ({ reason }) => reason);
  return [...rowsByReason].flatMap(([reason, rows]) => [{ kind: 'heading', key: reason, reason }, ...rows]);
}
