import { getBlockTextColor } from '@/domain/layout/color';
import type { Occurrence } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import type { Weekday } from '@/domain/time/date';
import { getEndMin, MINUTES_PER_HOUR, type TimeRange } from '@/domain/time/minutes';

import { listClassEntries } from './class-entries';
import { roundFraction } from './fraction';
import type { WidgetDayTemplate, WidgetRow, WidgetTick } from './snapshot-format';

const MINUTES_PER_DIAL = 12 * MINUTES_PER_HOUR;
const DEGREES_PER_MINUTE = 360 / MINUTES_PER_DIAL;
const MAX_TICK_COUNT = 9;
/** A tick's text starts at its fraction, so a tick beyond this one would be clipped. */
const MAX_TICK_LEFT = 0.95;

function listTicks(axis: TimeRange, { formatHour }: Localizer): WidgetTick[] {
  const stepMin = Math.ceil(axis.durationMin / MINUTES_PER_HOUR / MAX_TICK_COUNT) * MINUTES_PER_HOUR;
  const ticks: WidgetTick[] = [];
  for (let offsetMin = 0; offsetMin <= axis.durationMin * MAX_TICK_LEFT; offsetMin += stepMin) {
    ticks.push({ text: formatHour(axis.startMin + offsetMin), left: roundFraction(offsetMin / axis.durationMin) });
  }
  return ticks;
}

function buildRow(session: Occurrence, axis: TimeRange, localizer: Localizer): WidgetRow {
  return {
    sessionId: session.sessionId,
    subject: session.subject,
    location: session.location,
    startText: localizer.formatTime(session.startMin),
    endText: localizer.formatTime(getEndMin(session)),
    color: session.color,
    textColor: getBlockTextColor(session.color),
    left: roundFraction((session.startMin - axis.startMin) / axis.durationMin),
    width: roundFraction(session.durationMin / axis.durationMin),
    startAngle: (session.startMin % MINUTES_PER_DIAL) * DEGREES_PER_MINUTE,
    sweepAngle: session.durationMin * DEGREES_PER_MINUTE,
  };
}

/** The timeline runs from the full hour before the first class to the end of the last class. */
function layOutDay(
  sessions: Occurrence[],
  localizer: Localizer,
): Pick<WidgetDayTemplate, 'rangeText' | 'rows' | 'ticks'> {
  const firstSession = sessions[0];
  const lastSession = sessions.at(-1);
  if (!firstSession || !lastSession) return { rangeText: '', rows: [], ticks: [] };
  const createRangeFrom = (startMin: number): TimeRange => ({
    startMin,
    durationMin: getEndMin(lastSession) - startMin,
  });
  const axis = createRangeFrom(firstSession.startMin - (firstSession.startMin % MINUTES_PER_HOUR));
  return {
    rangeText: localizer.formatTimeRange(createRangeFrom(firstSession.startMin)),
    rows: sessions.map((session) => buildRow(session, axis, localizer)),
    ticks: listTicks(axis, localizer),
  };
}

/** `sessions` are one day's occurrences in time order. */
export function buildDayTemplate(
  weekday: Weekday,
  sessions: Occurrence[],
  firstPeriodNumber: number,
  localizer: Localizer,
): WidgetDayTemplate {
  const { translate, formatWeekday } = localizer;
  const count = sessions.length;
  const weekdayText = formatWeekday(weekday, 'long');
  const layout = layOutDay(sessions, localizer);
  return {
    weekday,
    weekdayText,
    countUnit: translate('widgets.countUnit', { count }),
    spokenText: `${joinText([weekdayText, translate('common.classCount', { count }), layout.rangeText], ', ')}.`,
    ...layout,
    entries: listClassEntries(sessions, firstPeriodNumber, localizer),
  };
}
