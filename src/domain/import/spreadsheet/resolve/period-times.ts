import { getFirstPeriodNumber, type Slot, type TableContent } from '@/domain/import/spreadsheet/entry';
import type { Answers, QuestionOf, Resolution } from '@/domain/import/spreadsheet/questions';
import { getEndMin } from '@/domain/time/minutes';
import { DEFAULT_PERIOD_PATTERN } from '@/domain/timetable/periods/period-pattern';
import { changePattern, createDefaultSetup, type PeriodSetup } from '@/domain/timetable/periods/period-setup';

/** Returns the default school day, with lunch where the table has it. */
export function suggestPeriodSetup({ firstNumber, lastNumber, numberBeforeLunch }: QuestionOf<'periods'>): PeriodSetup {
  const setup = createDefaultSetup(lastNumber - firstNumber + 1, firstNumber);
  const lunchIndex = (numberBeforeLunch ?? DEFAULT_PERIOD_PATTERN.lunchIndex) - firstNumber + 1;
  return changePattern(setup, { lunchIndex }) ?? setup;
}

/** Asks for the times of the periods, when a class has a period number and no time. */
export function resolvePeriodTimes(content: TableContent, { periods }: Answers): Resolution<TableContent> {
  const untimedSlots = content.entries.map(({ slot }) => slot).filter(({ startMin }) => startMin === undefined);
  if (untimedSlots.length === 0) return { status: 'resolved', value: content };

  const firstNumber = getFirstPeriodNumber(untimedSlots);
  const lastNumber = untimedSlots.reduce((number, { span }) => Math.max(number, span!.last), 0);
  if (!periods || periods.length <= lastNumber - firstNumber) {
    const numberBeforeLunch = content.periodNumberBeforeLunch;
    return { status: 'asking', question: { kind: 'periods', firstNumber, lastNumber, numberBeforeLunch } };
  }

  const createSlot = (first: number, last: number): Slot => ({
    span: { first, last },
    startMin: periods[first - firstNumber]!.startMin,
    endMin: getEndMin(periods[last - firstNumber]!),
  });
  const entries = content.entries.map((entry) => {
    const { span, startMin } = entry.slot;
    return span && startMin === undefined ? { ...entry, slot: createSlot(span.first, span.last) } : entry;
  });
  const slots = periods.map((_, index) => createSlot(firstNumber + index, firstNumber + index));
  return { status: 'resolved', value: { ...content, entries, slots } };
}
