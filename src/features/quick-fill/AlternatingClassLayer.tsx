import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PeriodCell } from '@/domain/timetable/quick-fill/period-cells';
import { ROTATION_WEEKS } from '@/domain/timetable/schemas';
import { ClassBlock } from '@/ui/week-grid/ClassBlock';

/** Shows what a tap for both weeks would replace: week A in the upper half of a cell, and week B in the lower half. */
export function AlternatingClassLayer({ cells }: { cells: PeriodCell[] }): ReactElement[] {
  const { t } = useTranslation();
  return cells.flatMap(({ rect, slot, sessions }) =>
    ROTATION_WEEKS.flatMap((letter, index) => {
      const session = sessions.find(({ rotationWeek }) => rotationWeek === letter);
      if (!session) return [];
      const height = rect.height / ROTATION_WEEKS.length;
      return (
        <ClassBlock
          key={`${slot.weekday}-${slot.startMin}-${letter}`}
          {...rect}
          top={rect.top + index * height}
          height={height}
          session={{ ...session, location: t('common.rotationWeek', { letter }) }}
          isCancelled={false}
        />
      );
    }),
  );
}
