import { groupByKey } from '@/domain/common/group-by-key';
import type { Entry, TableContent } from '@/domain/import/spreadsheet/entry';
import type { Answers, GroupChoice, Resolution } from '@/domain/import/spreadsheet/questions';
import { joinText } from '@/domain/text/join-text';
import { ROTATION_LENGTH_RANGES } from '@/domain/timetable/limits';

const MAX_GROUP_COUNT = 200;

function isWeekly({ weekday, weeks, writtenDates }: Entry): boolean {
  return weekday !== undefined && !weeks && writtenDates.length === 0;
}

function applyChoice(content: TableContent, names: readonly string[], choice: GroupChoice): TableContent {
  if (choice.kind === 'single') {
    const entries = content.entries.filter(({ group }) => group === '' || group === choice.name);
    return {
      ...content,
      entries,
      unusedTexts: [...content.unusedTexts, joinText(names.filter((name) => name !== choice.name))],
    };
  }
  if (choice.kind === 'all') return content;
  const entries = content.entries.map((entry) =>
    entry.group === ''
      ? entry
      : { ...entry, weeks: { numbers: [names.indexOf(entry.group) + 1], isCyclic: true, text: entry.group } },
  );
  return { ...content, entries };
}

/** Asks which timetable is the user's, when the table has several. */
export function resolveGroups(content: TableContent, { group }: Answers): Resolution<TableContent> {
  const entriesByGroup = groupByKey(content.entries, (entry) => entry.group);
  entriesByGroup.delete('');
  if (entriesByGroup.size < 2) return { status: 'resolved', value: content };
  if (entriesByGroup.size > MAX_GROUP_COUNT) return { status: 'failed', error: { code: 'tooManyClasses' } };
  if (group) return { status: 'resolved', value: applyChoice(content, [...entriesByGroup.keys()], group) };

  const groups = [...entriesByGroup].map(([name, entries]) => ({
    name,
    subjects: [...new Set(entries.map(({ parts }) => parts[0]!.text))],
  }));
  const canAlternate = groups.length <= ROTATION_LENGTH_RANGES.week.max && content.entries.every(isWeekly);
  return { status: 'asking', question: { kind: 'group', groups, canAlternate } };
}
