import { type ReactElement, useState } from 'react';

import { getOpeningMonday, listDatedColumns } from '@/domain/layout/dated-week';
import { computeWeekLayout } from '@/domain/layout/week-layout';
import type { Schedule } from '@/domain/schedule/types';
import { describeRotationDay } from '@/domain/text/rotation-text';
import { getLocalDate, getWeekday, type IsoDate } from '@/domain/time/date';
import { getMinuteOfDay } from '@/domain/time/minutes';
import { useAppNavigation } from '@/navigation/routes';
import { useAppState, useToday } from '@/store/hooks';
import { useLocalizer } from '@/ui/use-localizer';
import { ClassLayer } from '@/ui/week-grid/ClassLayer';
import { DayHeading } from '@/ui/week-grid/DayHeading';
import { WeekBar } from '@/ui/week-grid/WeekBar';
import { WeekGrid } from '@/ui/week-grid/WeekGrid';

import { FreeCellLayer } from './FreeCellLayer';

export function HomeWeek({ schedule }: { schedule: Schedule }): ReactElement {
  const navigation = useAppNavigation();
  const localizer = useLocalizer();
  const today = useToday();
  const openingMonday = useAppState(({ now }) => getOpeningMonday(schedule, getLocalDate(now), getMinuteOfDay(now)));
  const [chosenMonday, setChosenMonday] = useState<IsoDate | null>(null);
  const monday = chosenMonday ?? openingMonday;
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
      <WeekBar schedule={schedule} monday={monday} onChange={setChosenMonday} tag={null} />
      <WeekGrid layout={layout} headings={headings}>
        <FreeCellLayer layout={layout} />
        <ClassLayer
          blocks={layout.blocks}
          columnNames={layout.columns.map(({ day }) => localizer.formatWeekday(getWeekday(day.date), 'long'))}
          onPressBlock={({ occurrence, columnIndex }) =>
            navigation.navigate('ClassEditor', {
              sessionId: occurrence.sessionId,
              date: layout.columns[columnIndex]!.day.date,
            })
          }
        />
      </WeekGrid>
    </>
  );
}
