// The Swift and Kotlin widgets decode these types. See docs/formats/widget-snapshot.md before changing a field.

export const WIDGET_SCHEMA_VERSION = 2;

/** Stands in a label for a number that only the widget knows. */
export const COUNT_PLACEHOLDER = '{count}';

export type WidgetSnapshot = {
  schemaVersion: number;
  generatedAt: string;
  /** `timetableName`, `sessions` and `vacationResumeDate` describe the active timetable. */
  timetableName: string;
  sessions: WidgetSession[];
  vacationResumeDate: string | null;
  activeTimetableId: string;
  timetables: WidgetTimetable[];
};

export type WidgetSession = {
  subject: string;
  location: string;
  weekday: number;
  startMin: number;
  durationMin: number;
  color: string;
};

/** Equal records are stored once. Each `…Index` and `…Indexes` field refers to one of these lists. */
export type WidgetTables = {
  templates: WidgetDayTemplate[];
  rows: WidgetRow[];
  entries: WidgetEntry[];
  weeks: WidgetWeek[];
  blocks: WidgetBlock[];
};

/** It is stored as a document of its own, so it holds everything that a widget needs. */
export type WidgetTimetable = WidgetTables & {
  id: string;
  /** The label and the term name: `Child · Spring 2027`. */
  title: string;
  label: string | null;
  url: string;
  /** The local epoch day of index 0 in `days` and `dateTexts`. */
  firstEpochDay: number;
  /** `Wednesday 10 March`. */
  dateTexts: string[];
  labels: WidgetLabels;
  days: WidgetDay[];
};

export type WidgetLabels = {
  /** `Today`, the timeline's heading. */
  today: string;
  /** `today`, under the class count on the lock screen. */
  countCaption: string;
  boardTime: string;
  boardSubject: string;
  boardLocation: string;
  boardStatus: string;
  statusCurrent: string;
  statusNext: string;
  statusLater: string;
  /** The captions of a timer that stands alone and would otherwise read as a time of day. */
  startsIn: string;
  endsIn: string;
  /** Both contain `COUNT_PLACEHOLDER`. */
  doneCount: string;
  moreCount: string;
};

/** `closingIndex` is the entry that follows the last class. It depends on later dates, so no template has it. */
export type WidgetDay = { templateIndex: number; closingIndex: number; weekIndex: number };

export type WidgetDayTemplate = {
  weekday: number;
  weekdayText: string;
  /** `Week A` or `Day 3`. */
  rotationText: string;
  /** `classes`, which follows the number of classes. */
  countUnit: string;
  /** `09:00–15:30`. */
  rangeText: string;
  /** `ends 15:30`. */
  endText: string;
  spokenText: string;
  ticks: WidgetTick[];
  /** In time order, with the cancelled classes. */
  rowIndexes: number[];
  /** Ascending by `startMin`, from midnight until the last class ends. */
  entryIndexes: number[];
};

/** Fractions, from 0 to 1, of the timeline or of the week's body. */
export type WidgetRect = { left: number; top: number; width: number; height: number };

export type WidgetRow = WidgetRect & {
  startMin: number;
  endMin: number;
  subject: string;
  location: string;
  /** `P3`. */
  periodText: string;
  /** `Test`, `Changed`, `Once` or `Cancelled`. */
  tagText: string;
  note: string;
  isCancelled: boolean;
  startText: string;
  endText: string;
  color: string;
  textColor: string;
  /** Degrees clockwise from the top of a 12-hour dial. */
  startAngle: number;
  sweepAngle: number;
};

export type WidgetTick = { text: string; left: number };

/** What the widgets show from `startMin` until the following entry. A text that does not apply is empty. */
export type WidgetEntry = {
  startMin: number;
  phase: 'beforeSchool' | 'inClass' | 'betweenClasses' | 'done' | 'noClasses' | 'vacation' | 'termOver' | 'empty';
  heading: string;
  periodText: string;
  title: string;
  tagText: string;
  subtitle: string;
  note: string;
  timeText: string;
  dayText: string;
  footer: string;
  inlineText: string;
  spokenText: string;
  countdown: WidgetCountdown | null;
  /** The template of the next school day, in the phases `done` and `noClasses`. */
  nextTemplateIndex: number | null;
};

/** `prefix` and `suffix` surround the timer and include their spaces: `in ` and ` left`. */
export type WidgetCountdown = { startMin: number; endMin: number; prefix: string; suffix: string };

export type WidgetWeek = {
  heading: string;
  spokenText: string;
  /** False for the coming week, which is shown after the last school day of this one. */
  hasToday: boolean;
  columns: WidgetColumn[];
  blockIndexes: number[];
};

/** `caption` is the rotation day: `Day 3`. */
export type WidgetColumn = { weekday: number; text: string; caption: string };

/** A class, or the name of adjacent days off. */
export type WidgetBlock = WidgetRect & {
  weekday: number;
  startMin: number;
  endMin: number;
  style: 'filled' | 'muted' | 'cancelled';
  title: string;
  /** `title` as it fits the large widget, with line breaks. It is empty when wrapping between words is enough. */
  shortTitle: string;
  /** The line above the title: a tag, or the period and time. */
  caption: string;
  /** True for a class with a note, or with a tag that `caption` has no space for. */
  isMarked: boolean;
  color: string;
  textColor: string;
};
