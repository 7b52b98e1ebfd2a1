import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRotationSymbol } from '@/domain/text/rotation-text';
import { getWeekIndex, listRotationDayPages, listWeekdayColumns } from '@/domain/timetable/quick-fill/columns';
import { useActiveSchedule, useToday } from '@/store/hooks';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { MAX_CONTENT_WIDTH } from '@/ui/theme/tokens';
import { useScaledWidth } from '@/ui/use-scaled-width';
import { WeekSelector } from '@/ui/WeekSelector';

import { QuickFillGrid, type QuickFillGridProps } from './QuickFillGrid';

/** The screen width per rotation day that leaves each a 44 pt column beside the row axis. */
const MIN_WIDTH_PER_DAY = 53;

type QuickFillPagesProps = Pick<QuickFillGridProps, 'selectedPreset' | 'onPressCell'> & {
  /** An index among the pages of rotation days. Any other value shows weekdays. */
  pageIndex: number | null;
  showsWeekend: boolean;
  onChangePage: (pageIndex: number | null) => void;
};

/** The grid, below the choice of its week or its rotation days. */
export function QuickFillPages({
  pageIndex,
  showsWeekend,
  selectedPreset,
  onChangePage,
  onPressCell,
}: QuickFillPagesProps): ReactElement {
  const { t } = useTranslation();
  const schedule = useActiveSchedule();
  const today = useToday();
  // Quick fill never changes the rotation, so the selectors do not have to render again for each tap.
  const [initialSchedule] = useState(schedule);
  const initialWeekIndex = getWeekIndex(initialSchedule, today);
  const [weekIndex, setWeekIndex] = useState(initialWeekIndex);
  const dayPages = listRotationDayPages(initialSchedule, Math.floor(useScaledWidth() / MIN_WIDTH_PER_DAY));
  const pageOptions = dayPages.map((indexes, value) => ({
    value,
    label: t('quickFill.dayRange', {
      first: getRotationSymbol(initialSchedule, indexes[0]!),
      last: getRotationSymbol(initialSchedule, indexes.at(-1)!),
    }),
  }));
  const rotationIndexes = pageIndex === null ? undefined : dayPages[pageIndex];

  return (
    <>
      {initialWeekIndex !== null && (
        <View style={styles.selector}>
          <WeekSelector
            schedule={initialSchedule}
            accessibleName={t('quickFill.weekSelector')}
            value={weekIndex}
            onChange={setWeekIndex}
            onSelectEveryWeek={() => setWeekIndex(null)}
          />
        </View>
      )}
      {pageOptions.length > 0 && (
        <View style={styles.selector}>
          <SegmentedControl
            accessibleName={t('quickFill.daySelector')}
            options={[...pageOptions, { value: null, label: t('quickFill.weekdays') }]}
            value={rotationIndexes ? pageIndex : null}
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
        selectedPreset={selectedPreset}
        onPressCell={onPressCell}
      />
    </>
  );
}

const styles = StyleSheet.create({
  selector: { maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: 12, paddingVertical: 2 },
});
