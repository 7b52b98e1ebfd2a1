import { createImportedTimetable, type ImportResult, type NameSources } from '@/domain/import/imported-timetable';
import type { NoticeList } from '@/domain/import/notice-list';
import type { Steps } from '@/domain/import/steps';
import type { DaysOff, PeriodTimes, Schedule } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';

import type { DatedEvent } from './dated-event';
import { listLessons } from './lessons';

type DatedContent = NameSources &
  Partial<Pick<Schedule, 'firstPeriodNumber'>> & {
    today: IsoDate;
    events: readonly DatedEvent[];
    allDayEvents?: readonly DaysOff[];
    /** The usual periods, when the file states them. */
    periods?: PeriodTimes;
  };

/** Returns a timetable that has `events` on their dates. */
export function* createDatedTimetable(content: DatedContent, noticeList: NoticeList): Steps<ImportResult> {
  const { title, fileName, defaultName, events } = content;
  const lessons = yield* listLessons(events, noticeList.addNotice);
  const candidates = lessons.map((lesson) => ({
    ...lesson,
    recurrence: { kind: 'singleDate' as const, date: lesson.date },
  }));
  return createImportedTimetable({ title, fileName, defaultName, candidates }, noticeList);
}
