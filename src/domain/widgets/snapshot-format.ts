// The Swift and Kotlin widgets decode these types. See docs/formats/widget-snapshot.md before changing a field.

export const WIDGET_SCHEMA_VERSION = 1;

export type WidgetSnapshot = {
  schemaVersion: number;
  generatedAt: string;
  /** `timetableName`, `sessions` and `vacationResumeDate` describe the active timetable. */
  timetableName: string;
  sessions: WidgetSession[];
  vacationResumeDate: string | null;
  activeTimetableId: string;
  /** The local epoch day of index 0 in `dateTexts` and in each timetable's `days`. */
  firstEpochDay: number;
  /** `Wednesday 10 March`. */
  dateTexts: string[];
  labels: WidgetLabels;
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
};

export type WidgetTimetable = {
  id: string;
  /** The label and the term name: `Mina · Spring 2027`. */
  title: string;
  label: string | null;
  url: string;
  days: WidgetDay[];
  templates: WidgetDayTemplate[];
  closingEntries: WidgetEntry[];
  weeks: WidgetWeek[];
  grids: WidgetGrid[];
};

type WidgetDay = { templateIndex: number; closingIndex: number; weekIndex: number };

/** What all dates with the same weekday and the same classes have in common. */
export type WidgetDayTemplate = {
  weekday: number;
  weekdayText: string;
  /** `classes`, which follows the number of `rows`. */
  countUnit: string;
  /** `09:00–15:30`. */
  rangeText: string;
  spokenText: string;
  rows: WidgetRow[];
  ticks: WidgetTick[];
  /** Ascending by `startMin`, from midnight to the start of the last class. The day's closing entry follows. */
  entries: WidgetEntry[];
};

export type WidgetRow = {
  sessionId: string;
  subject: string;
  location: string;
  startText: string;
  endText: string;
  color: string;
  textColor: string;
  /** Fractions of the timeline's width. */
  left: number;
  width: number;
  /** Degrees clockwise from the top of a 12-hour dial. */
  startAngle: number;
  sweepAngle: number;
};

export type WidgetTick = { text: string; left: number };

type WidgetPhase = 'beforeSchool' | 'inClass' | 'betweenClasses' | 'done' | 'noClasses' | 'vacation' | 'empty';

/** What the widgets show from `startMin` until the following entry. A text that does not apply is empty. */
export type WidgetEntry = {
  startMin: number;
  phase: WidgetPhase;
  /** The number of the day's rows that have ended. */
  doneCount: number;
  heading: string;
  periodText: string;
  title: string;
  subtitle: string;
  headline: string;
  timeText: string;
  dayText: string;
  footer: string;
  progressText: string;
  inlineText: string;
  spokenText: string;
  countdown: WidgetCountdown | null;
  /** The template of the next school day, in the phases `done` and `noClasses`. */
  nextTemplateIndex: number | null;
};

/** `prefix` and `suffix` surround the timer and include their spaces: `in ` and ` left`. */
export type WidgetCountdown = { startMin: number; endMin: number; prefix: string; suffix: string };

export type WidgetWeek = {
  gridIndex: number;
  heading: string;
  spokenText: string;
  /** The blocks of the grid that do not happen in this week. */
  cancelledBlockIndexes: number[];
};

export type WidgetGrid = { columns: WidgetColumn[]; blocks: WidgetBlock[] };

type WidgetColumn = { weekday: number; text: string; left: number; width: number };

/** The rectangle is in fractions of the grid's body. */
export type WidgetBlock = {
  sessionId: string;
  subject: string;
  color: string;
  textColor: string;
  left: number;
  top: number;
  width: number;
  height: number;
};
