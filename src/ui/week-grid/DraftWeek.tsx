import { type ReactElement, useState } from 'react';

import { listLegibleBlocks } from '@/domain/layout/block-content';
import { type DatedColumn, getFirstClassMonday, listDatedColumns } from '@/domain/layout/dated-week';
import { computeWeekLayout, type WeekLayout } from '@/domain/layout/week-layout';
import { describeWeekTag, listWeekdayNames } from '@/domain/text/week-text';
import type { IsoDate } from '@/domain/time/date';
import type { TimetableDraft } from '@/domain/timetable/app-data';
import { Tag } from '@/ui/Tag';
import { useLocalizer } from '@/ui/use-localizer';

import { ClassLayer } from './ClassLayer';
import { DayHeadings } from './DayHeadings';
import { DayOffLayer } from './DayOffLayer';
import { useGridSize } from './grid-context';
import { WeekBar } from './WeekBar';
import { WeekGrid } from './WeekGrid';

function DraftLayers({ layout }: { layout: WeekLayout<DatedColumn> }): ReactElement {
  const localizer = useLocalizer();
  const blocks = listLegibleBlocks(layout, useGridSize().height);
  return (
    <>
      <DayOffLayer layout={layout} />
      <ClassLayer blocks={blocks} columnNames={listWeekdayNames(layout.columns, localizer)} />
    </>
  );
}

type DraftWeekProps = { draft: TimetableDraft; today: IsoDate };

/** A read-only grid that fills its parent and pages through dated weeks. It opens on the first week with a class. */
export function DraftWeek({ draft: { schedule }, today }: DraftWeekProps): ReactElement {
  const localizer = useLocalizer();
  const [chosenMonday, setChosenMonday] = useState<IsoDate | null>(null);
  const monday = chosenMonday ?? getFirstClassMonday(schedule, today);
  const tag = describeWeekTag(schedule, monday, localizer);
  const layout = computeWeekLayout(schedule, listDatedColumns(schedule, monday));

  return (
    <>
      <WeekBar
        schedule={schedule}
        monday={monday}
        today={today}
        onChange={setChosenMonday}
        tag={tag !== null && <Tag label={tag} />}
      />
      <WeekGrid layout={layout} headings={<DayHeadings schedule={schedule} columns={layout.columns} today={today} />}>
        <DraftLayers layout={layout} />
      </WeekGrid>
    </>
  );
}
