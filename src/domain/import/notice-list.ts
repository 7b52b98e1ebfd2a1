import type { ClassSession, DaysOff } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';

import { normalizeLine, shortenText } from './import-text';

export type NoticeReason =
  | 'allDay'
  | 'break'
  | 'cancelled'
  | 'tooShort'
  | 'pastMidnight'
  | 'otherTerm'
  | 'unreadable'
  | 'unreadableException'
  | 'unusedText'
  | 'textShortened';

/** `dates` is ascending, and empty for an entry without a date. */
export type TitleNotice = { reason: NoticeReason; title: string; dates: IsoDate[] };

/** An entry of a file that the draft omits or shortens. The user can add a `session` or `daysOff` to the draft. */
export type ImportNotice =
  TitleNotice | { reason: 'overlap'; session: ClassSession } | { reason: 'daysOff'; daysOff: DaysOff };

export type AddNotice = (reason: NoticeReason, title: string, date?: IsoDate) => void;

export type NoticeList = { addNotice: AddNotice; listNotices: () => TitleNotice[] };

const MAX_TITLE_LENGTH = 160;

/** Collects one notice for each pair of reason and title. */
export function createNoticeList(): NoticeList {
  const noticesByKey = new Map<string, TitleNotice>();
  return {
    addNotice(reason, title, date) {
      const key = `${reason} ${title}`;
      if (!noticesByKey.has(key))
        noticesByKey.set(key, { reason, title: shortenText(normalizeLine(title), MAX_TITLE_LENGTH), dates: [] });
      if (date) noticesByKey.get(key)!.dates.push(date);
    },
    listNotices: () =>
      [...noticesByKey.values()].map((notice) => ({ ...notice, dates: [...new Set(notice.dates)].sort() })),
  };
}
