import type { SessionDraft } from '@/domain/schedule/types';
import type { ImportNotice } from '@/domain/timetable/timetable-draft';

import { normalizeLine, shortenText } from './import-text';

export type NoticeReason = Exclude<ImportNotice['reason'], 'overlap'>;
export type AddNotice = (reason: NoticeReason, title: string) => void;

export type NoticeList = { notices: ImportNotice[]; addNotice: AddNotice; addOverlap: (session: SessionDraft) => void };

const MAX_TITLE_LENGTH = 160;

/** Collects notices, with each pair of reason and title once. */
export function createNoticeList(): NoticeList {
  const notices: ImportNotice[] = [];
  const keys = new Set<string>();
  return {
    notices,
    addNotice(reason, title) {
      const key = `${reason} ${title}`;
      if (keys.has(key)) return;
      keys.add(key);
      notices.push({ reason, title: shortenText(normalizeLine(title), MAX_TITLE_LENGTH) });
    },
    addOverlap: (session) => void notices.push({ reason: 'overlap', session }),
  };
}
