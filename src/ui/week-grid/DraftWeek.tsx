import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeWeekLayout } from '@/domain/layout/week-layout';
import { filterByRotationWeek, getRotationWeek, listPausedMondays } from '@/domain/schedule/rotation';
import type { IsoDate } from '@/domain/time/date';
import type { TimetableDraft } from '@/domain/timetable/app-data';
import { ROTATION_WEEKS } from '@/domain/timetable/schemas';
import { WeekSelector } from '@/ui/WeekSelector';

import { ClassLayer } from './ClassLayer';
import { WeekGrid } from './WeekGrid';

type DraftWeekProps = { draft: TimetableDraft; today: IsoDate };

/** A read-only grid that fills its parent. With A/B weeks it has a selector, which starts on the week of `today`. */
export const DraftWeek = memo(function DraftWeek({ draft, today }: DraftWeekProps): ReactElement {
  const { t } = useTranslation();
  const [currentWeek] = useState(() => getRotationWeek({ ...draft, pausedMondays: listPausedMondays(draft) }, today));
  const [shownWeek, setShownWeek] = useState(currentWeek);
  const layout = useMemo(
    () => computeWeekLayout(filterByRotationWeek(draft.sessions, shownWeek), draft.periods),
    [draft, shownWeek],
  );

  return (
    <>
      {shownWeek && (
        <View style={styles.selector}>
          <WeekSelector
            accessibleName={t('home.rotation.selector')}
            weeks={ROTATION_WEEKS}
            currentWeek={currentWeek}
            value={shownWeek}
            onChange={setShownWeek}
          />
        </View>
      )}
      <WeekGrid layout={layout}>
        <ClassLayer blocks={layout.blocks} />
      </WeekGrid>
    </>
  );
});

const styles = StyleSheet.create({
  selector: { width: '100%', maxWidth: 280, alignSelf: 'center', paddingHorizontal: 12, paddingVertical: 2 },
});
