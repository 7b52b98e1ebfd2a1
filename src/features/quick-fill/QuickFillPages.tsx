import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schedule } from '@/domain/schedule/types';
import { getRotationSymbol } from '@/domain/text/rotation-text';
import { getWeekIndex, listRotationDayPages, listWeekdayColumns } from '@/domain/timetable/quick-fill/columns';
import { useToday } from '@/store/hooks';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { MAX_CONTENT_WIDTH } from '@/ui/theme/tokens';
import { useScaledWidth } from '@/ui/use-scaled-width';
import { WeekSelector } from '@/ui/WeekSelector';

import type { FillProps } from './CellLayers';
import { QuickFillGrid } from './QuickFillGrid';

/** The screen width per rotation day that leaves each a 44 pt column beside the row axis. */
const MIN_WIDTH_PER_DAY = 53;

type QuickFillPagesProps = FillProps & {
  schedule: Schedule;
  /** An index among the pages of rotation days, or null for weekdays. */
  pageIndex: number | null;
  showsWeekend: boolean;
  onChangePage: (pageIndex: number | null) => void;
};

/** The grid, below the choice of its week or its rotation days. */
export function QuickFillPages({
  schedule,
  pageIndex,
  showsWeekend,
  onChangePage,
  ...fillProps
}: QuickFillPagesProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const initialWeekIndex = getWeekIndex(schedule, today);
  const [weekIndex, setWeekIndex] = useState(initialWeekIndex);
  const dayPages = listRotationDayPages(schedule, Math.floor(useScaledWidth() / MIN_WIDTH_PER_DAY));
  const pageOptions = dayPages.map((indexes, value) => ({
    value,
    label: t('quickFill.dayRange', {
      first: getRotationSymbol(schedule, indexes[0]!),
      last: getRotationSymbol(schedule, indexes.at(-1)!),
    }),
  }));
  // A tablet has fewer pages after it is turned.
  const shownPageIndex = pageIndex === null ? null : Math.min(pageIndex, dayPages.length - 1);
  const rotationIndexes = shownPageIndex === null ? undefined : dayPages[shownPageIndex];

  return (
    <>
      {initialWeekIndex !== null && (
        <View style={styles.selector}>
          <WeekSelector
            schedule={schedule}
            accessibleName={t('quickFill.weekSelector')}
            value={weekIndex}
            onChange={setWeekIndex}
            everyWeekLabel={t('common.everyWeek')}
          />
        </View>
      )}
      {pageOptions.length > 0 && (
        <View style={styles.selector}>
          <SegmentedControl
            accessibleName={t('quickFill.daySelector')}
            options={[...pageOptions, { value: null, label: t('quickFill.weekdays') }]}
            value={shownPageIndex}
            onChange={onChangePage}
          />
        </View>
      )}
      <QuickFillGrid
        schedule={schedule}
        days={
          rotationIndexes?.map((rotationIndex) => ({ weekday: null, rotationIndex })) ??
          listWeekdayColumns(schedule, weekIndex, showsWeekend)
        }
        {...fillProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  selector: { maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: 12, paddingVertical: 2 },
});
