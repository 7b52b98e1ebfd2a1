import type { IsoDate } from '@/domain/time/date';

import type { TableContent } from './entry';
import type { Answers, Resolution } from './questions';
import { resolveDates } from './resolve/dates';
import { resolveDurations } from './resolve/durations';
import { resolveEmptyCells } from './resolve/empty-cells';
import { resolveGroups } from './resolve/groups';
import { resolveLayout } from './resolve/layout';
import { resolveParts } from './resolve/parts';
import { resolvePeriodTimes } from './resolve/period-times';
import { resolveRotation } from './resolve/rotation';
import { resolveTermWeeks } from './resolve/term-weeks';
import type { Table } from './table/table';

type Resolver = (content: TableContent, answers: Answers, today: IsoDate) => Resolution<TableContent>;

/**
 * Returns the first question about `table` that `answers` leaves open. When there is none, every entry of the result
 * has a subject, a day, a start and an end.
 */
export function resolveTable(table: Table, answers: Answers, today: IsoDate): Resolution<TableContent> {
  const resolvers: Resolver[] = [
    resolveGroups,
    resolveParts,
    ...(table.preservesMerges ? [] : [resolveEmptyCells]),
    resolveDates,
    resolveTermWeeks,
    resolveRotation,
    resolvePeriodTimes,
    resolveDurations,
  ];
  const resolution = resolvers.reduce(
    (previous, resolve) => (previous.status === 'resolved' ? resolve(previous.value, answers, today) : previous),
    resolveLayout(table.rows, answers),
  );
  if (resolution.status !== 'resolved') return resolution;
  const unusedTexts = resolution.value.unusedTexts.filter(Boolean);
  return { status: 'resolved', value: { ...resolution.value, unusedTexts } };
}
