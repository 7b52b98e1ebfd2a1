import { memoizeByIdentity, memoizeByKey } from '@/domain/common/memoize';
import type { Localizer } from '@/domain/text/localizer';

import { buildEntry, type EntrySource } from './class-entries';
import { buildRow, type RowSource } from './day-rows';
import { createInternTable, type InternTable } from './intern-table';
import type { ShownClass } from './shown-class';
import type { WidgetEntry, WidgetRow } from './snapshot-format';

/** Each function returns the index of the record for `source`. */
export type ClassInterners = { internRow: (source: RowSource) => number; internEntry: (source: EntrySource) => number };

/** A changed date differs from a usual one in few classes, so the records of the others are not built again. */
export function createClassInterners(
  tables: { rows: InternTable<WidgetRow>; entries: InternTable<WidgetEntry> },
  localizer: Localizer,
): ClassInterners {
  const getClassId = memoizeByIdentity(createInternTable<ShownClass>().intern);

  function getRowKey({ shownClass, lane, axis }: RowSource): string {
    return [getClassId(shownClass), lane.index, lane.count, axis.startMin, axis.durationMin].join();
  }

  function getEntryKey({ startMin, status: { phase, ...statusClasses }, following }: EntrySource): string {
    const classIds = [...Object.values(statusClasses), following].map(
      (shownClass) => shownClass && getClassId(shownClass),
    );
    return `${startMin} ${phase} ${classIds.join()}`;
  }

  return {
    internRow: memoizeByKey((source) => tables.rows.intern(buildRow(source, localizer)), getRowKey),
    internEntry: memoizeByKey((source) => tables.entries.intern(buildEntry(source, localizer)), getEntryKey),
  };
}
