import { type ReactElement, useState } from 'react';

import { getFirstClassMonday, listDatedColumns } from '@/domain/layout/dated-week';
import { computeWeekLayout } from '@/domain/layout/week-layout';
import { describeRotationDay } from '@/domain/text/rotation-text';
import { describeWeekLetter, describeWeekNumber } from '@/domain/text/week-text';
import { getWeekday, type IsoDate } from '@/domain/time/date';
import type { TimetableDraft } from '@/domain/timetable/app-data';
import { Tag } from '@/ui/Tag';
import { useLocalizer } from '@/ui/use-localizer';

import { ClassLayer } from './ClassLayer';
import { DayHeading } from './DayHeading';
import { WeekBar } from './WeekBar';
import { WeekGrid } from './WeekGrid';

type DraftWeekProps = { draft: TimetableDraft; today: IsoDate };

/** A read-only grid that fills its parent and pages through dated weeks. It opens on the first week with a class. */
export function DraftWeek({ draft: { schedule }, today }: DraftWeekProps): ReactElement {
  const localizer = useLocalizer();
  const [chosenMonday, setChosenMonday] = useState<IsoDate | null>(null);
  const monday = chosenMonday ?? getFirstClassMonday(schedule, today);
  const tag = describeWeekLetter(schedule, monday, localizer) ?? describeWeekNumber(schedule, monday, localizer);
  const layout = computeWeekLayout(schedule, listDatedColumns(schedule, monday));
  const headings = layout.columns.map(({ day }) => (
    <DayHeading
      key={day.date}
      date={day.date}
      isToday={day.date === today}
      rotationDay={describeRotationDay(schedule, day.rotationIndex, localizer)}
    />
  ));

  return (
    <>
      <WeekBar
        schedule={schedule}
        monday={monday}
        onChange={setChosenMonday}
        tag={tag !== null && <Tag label={tag} />}
      />
      <WeekGrid layout={layout} headings={headings}>
        <ClassLayer
          blocks={layout.blocks}
          columnNames={layout.columns.map(({ day }) => localizer.formatWeekday(getWeekday(day.date), 'long'))}
        />
      </WeekGrid>
    </>
  );
}
