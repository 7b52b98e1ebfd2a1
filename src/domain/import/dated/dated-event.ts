import type { ClassSeries } from '@/domain/import/class-candidate';
import type { ClassDetails, SessionTime } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';
import type { TimeRange } from '@/domain/time/minutes';

/** A timed event as a file states it. Its text may be too long, and it may last for hours or past midnight. */
export type DatedEvent = TimeRange &
  Partial<ClassDetails> & {
    date: IsoDate;
    subject: string;
    /** A note about this date alone. */
    dateNote?: string;
    isTest?: boolean;
    /** The file says that the event repeats, so it is a class however few of its dates remain. */
    isRecurring?: boolean;
    /** The event continues after its last listed date. */
    isOpenEnded?: boolean;
    /** Identifies the class in a Weekglass export, whose events are taken as they are. */
    exportedClassId?: string;
    /** 0 when the file says that `date` is in week A, and 1 for week B. */
    weekIndex?: number;
  };

/** An event whose text and length are valid for a class. `time` is its clock time, or the periods that it fills. */
export type Lesson = DatedEvent & ClassDetails & { time: SessionTime; series?: ClassSeries };

export function getRangeKey({ startMin, durationMin }: TimeRange): string {
  return `${startMin}+${durationMin}`;
}

export function getTimeKey(time: SessionTime): string {
  return time.kind === 'clock' ? getRangeKey(time) : `${time.firstIndex}-${time.lastIndex}`;
}

export function getClassKey({ subject, time }: Pick<Lesson, 'subject' | 'time'>): string {
  return `${getTimeKey(time)} ${subject}`;
}
