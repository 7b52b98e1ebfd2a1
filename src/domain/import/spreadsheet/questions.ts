import type { Rotation } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';
import type { TimeRange } from '@/domain/time/minutes';

import type { Entry, TableContent } from './entry';
import type { ClassList, ColumnRole } from './list/class-list';
import type { SpreadsheetError } from './spreadsheet-error';
import type { CellPart, PartRole } from './values/cell-part';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** `alternating` makes the groups the weeks of a rotation. */
export type GroupChoice = { kind: 'single'; name: string } | { kind: 'all' | 'alternating' };

/** A part of an example cell. `key` is shared by the parts at this position in cells of the same shape. */
export type ExamplePart = CellPart & { key: string; otherTexts: string[] };

/** What a table does not say, in the order of asking. */
export type Question =
  | { kind: 'columns'; list: ClassList; suggestedRoles: ColumnRole[] }
  | { kind: 'group'; groups: { name: string; subjects: string[] }[]; canAlternate: boolean }
  | { kind: 'parts'; examples: ExamplePart[][] }
  | { kind: 'emptyCells'; candidates: { entryIndex: number; entry: Entry }[] }
  | { kind: 'dateOrder'; text: string; dates: Record<DateOrder, IsoDate> }
  | { kind: 'firstWeek'; weekNumber: number; lastWeekNumber: number }
  | { kind: 'rotationIndex'; rotation: Rotation; subjectsByIndex: string[][] }
  | { kind: 'periods'; firstNumber: 0 | 1; lastNumber: number; numberBeforeLunch?: number }
  | { kind: 'duration'; content: TableContent };

export type QuestionOf<Kind extends Question['kind']> = Extract<Question, { kind: Kind }>;

export type Answers = {
  columnRoles?: ColumnRole[];
  group?: GroupChoice;
  /** By `ExamplePart.key`. */
  partRoles?: Record<string, PartRole>;
  /** How many of its empty slots each entry fills, by `entryIndex`. */
  continuedSlotCounts?: Record<number, number>;
  dateOrder?: DateOrder;
  /** Any date in the lowest numbered week. */
  firstWeekDate?: IsoDate;
  rotationIndex?: number;
  periods?: TimeRange[];
  durationMin?: number;
};

export type Resolution<Value> =
  | { status: 'resolved'; value: Value }
  | { status: 'asking'; question: Question }
  | { status: 'failed'; error: SpreadsheetError };
