import { joinText } from '@/domain/text/join-text';

import { isCurrentRange, listTodayRows, listUpcomingRows, type RowState } from './row-states';
import {
  COUNT_PLACEHOLDER,
  type WidgetBlock,
  type WidgetDayTemplate,
  type WidgetEntry,
  type WidgetLabels,
  type WidgetTimetable,
  type WidgetWeek,
} from './snapshot-format';

/** Indexes in a timetable's `days` and `entries`. */
export type EntryPosition = { dayIndex: number; entryIndex: number };

/** What the widgets draw for one timetable during one entry. */
export type WidgetState = {
  timetable: WidgetTimetable;
  labels: WidgetLabels;
  dayIndex: number;
  dateText: string;
  entry: WidgetEntry;
  /** Today's template, and today's classes that happen. */
  template: WidgetDayTemplate;
  rows: RowState[];
  /** Those of today or, when no class remains, of the next school day. The rows include cancelled classes. */
  scheduleTemplate: WidgetDayTemplate;
  scheduleRows: RowState[];
  /** The elements of `scheduleRows` that are not done. */
  boardRows: RowState[];
  /** The timetable's label and the rotation week or day of `scheduleTemplate`. */
  contextText: string;
  /** `2 done · ends 15:30`. */
  progressText: string;
  /** `Ends in` or `Starts in`. It is empty without a countdown. */
  timerCaption: string;
  /** The line above the lock screen's clock. */
  inlineText: string;
  /** `entry` as sentences for a screen reader. */
  spokenText: string;
  week: WidgetWeek;
  blocks: { block: WidgetBlock; isCurrent: boolean }[];
};

export function formatCount(label: string, count: number): string {
  return count > 0 ? label.replace(COUNT_PLACEHOLDER, String(count)) : '';
}

function getProgressText(entry: WidgetEntry, template: WidgetDayTemplate, doneText: string): string {
  if (entry.phase === 'beforeSchool') return entry.timeText;
  return entry.countdown ? joinText([doneText, template.endText]) : entry.heading;
}

function getTimerCaption({ phase, countdown }: WidgetEntry, labels: WidgetLabels): string {
  if (!countdown) return '';
  return phase === 'inClass' ? labels.endsIn : labels.startsIn;
}

export function createWidgetState(timetable: WidgetTimetable, { dayIndex, entryIndex }: EntryPosition): WidgetState {
  const { label, labels } = timetable;
  const day = timetable.days[dayIndex]!;
  const entry = timetable.entries[entryIndex]!;
  const template = timetable.templates[day.templateIndex]!;
  const nextTemplate = entry.nextTemplateIndex === null ? undefined : timetable.templates[entry.nextTemplateIndex];
  const scheduleTemplate = nextTemplate ?? template;
  const todayRows = listTodayRows(timetable, template, entry);
  const scheduleRows = nextTemplate ? listUpcomingRows(timetable, nextTemplate, entry) : todayRows;
  const doneText = formatCount(labels.doneCount, todayRows.filter(({ status }) => status === 'done').length);
  const week = timetable.weeks[day.weekIndex]!;
  const isCurrent = (block: WidgetBlock): boolean =>
    block.weekday === template.weekday && block.style === 'filled' && isCurrentRange(block, entry);

  return {
    timetable,
    labels,
    dayIndex,
    dateText: timetable.dateTexts[dayIndex]!,
    entry,
    template,
    rows: todayRows.filter(({ status }) => status !== 'cancelled'),
    scheduleTemplate,
    scheduleRows,
    boardRows: scheduleRows.filter(({ status }) => status !== 'done'),
    contextText: joinText([label, scheduleTemplate.rotationText]),
    progressText: getProgressText(entry, template, doneText),
    timerCaption: getTimerCaption(entry, labels),
    inlineText: joinText([label, entry.countdown && template.rotationText, entry.inlineText]),
    spokenText: joinText([entry.spokenText, joinText([scheduleTemplate.rotationText, entry.note], '. ')], ' '),
    week,
    blocks: week.blockIndexes
      .map((blockIndex) => timetable.blocks[blockIndex]!)
      .map((block) => ({ block, isCurrent: isCurrent(block) })),
  };
}
