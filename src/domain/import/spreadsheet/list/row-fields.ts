import { groupByKey } from '@/domain/common/group-by-key';
import { isFreeText } from '@/domain/import/spreadsheet/values/cell-marks';

import type { ClassList, ColumnRole, ListColumn } from './class-list';
import { listSubjectCandidates } from './column-roles';

export type RowFields = Record<'subject' | 'location' | 'teacher' | 'note' | 'group' | 'duration' | 'weeks', string>;

/** Returns the text of each row for the roles that do not give its day or time. Columns with one role are joined. */
export function listRowFields({ columns, rows }: ClassList, roles: readonly ColumnRole[]): RowFields[] {
  const otherSubjectColumns = listSubjectCandidates(columns, roles);
  const columnsByRole = groupByKey(columns, (column) => roles[columns.indexOf(column)]);
  return rows.map((_, rowIndex) => {
    const listTexts = (roleColumns: readonly ListColumn[] = []): string[] =>
      roleColumns.map(({ cells }) => cells[rowIndex]!).filter((cell) => !isFreeText(cell));
    const getText = (role: ColumnRole): string => listTexts(columnsByRole.get(role)).join(' ');
    return {
      // A row without a course title still has a session title or a code.
      subject: getText('subject') || (listTexts(otherSubjectColumns)[0] ?? ''),
      location: getText('location'),
      teacher: getText('teacher'),
      note: getText('note'),
      group: getText('group'),
      duration: getText('duration'),
      // Two week columns have the first and the last week.
      weeks: getText('weeks').replace(/^(\d+) (?=\d+(?: \D+)?$)/, '$1-'),
    };
  });
}
