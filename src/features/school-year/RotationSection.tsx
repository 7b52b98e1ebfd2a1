import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toggleNumber } from '@/domain/common/number-lists';
import { getUpcomingRotationIndex } from '@/domain/schedule/rotation';
import type { Rotation } from '@/domain/schedule/types';
import { describeRotationIndex } from '@/domain/text/rotation-text';
import { ROTATION_LENGTH_RANGES } from '@/domain/timetable/limits';
import { countSessionChanges, DEFAULT_CONVERSION_OPTIONS } from '@/domain/timetable/rotation-conversion';
import {
  changeRotation,
  getReferenceDate,
  type RotationCounting,
  type RotationCycle,
  suggestCycle,
  updateRotationCounting,
} from '@/domain/timetable/rotation-edits';
import { useActiveSchedule, useToday } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Stepper } from '@/ui/Stepper';
import { SwitchRow } from '@/ui/SwitchRow';
import { useLocalizer } from '@/ui/use-localizer';
import { WeekdayChips } from '@/ui/WeekdayChips';

import { Section } from './Section';
import { useScheduleEdit } from './use-schedule-edit';

const UNITS = [null, 'week', 'day'] as const;

type RotationSectionProps = {
  /** Called instead of the edit when `cycle` would change or delete a class. */
  onConfirmCycle: (cycle: RotationCycle | null) => void;
  onEditIndex: () => void;
};

export function RotationSection({ onConfirmCycle, onEditIndex }: RotationSectionProps): ReactElement {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const today = useToday();
  const schedule = useActiveSchedule();
  const editSchedule = useScheduleEdit();
  const { rotation } = schedule;
  const referenceDate = getReferenceDate(schedule, today);

  function setCycle(cycle: RotationCycle | null): void {
    const editedSchedule = changeRotation(schedule, cycle, DEFAULT_CONVERSION_OPTIONS, today);
    const { changedCount, removedCount } = countSessionChanges(schedule, editedSchedule);
    if (changedCount + removedCount > 0) return onConfirmCycle(cycle);
    const hasClasses = schedule.sessions.length > 0;
    editSchedule(
      () => editedSchedule,
      t(hasClasses ? 'schoolYear.rotation.changedKeepingClasses' : 'schoolYear.rotation.changed'),
    );
  }

  function setUnit(unit: Rotation['unit'] | null): void {
    if (unit !== (rotation?.unit ?? null)) setCycle(unit && suggestCycle(schedule, unit));
  }

  function setCounting(changes: Partial<RotationCounting>): void {
    editSchedule((current) => updateRotationCounting(current, changes, today));
  }

  return (
    <Section title={t('schoolYear.rotation.title')}>
      <View style={styles.units}>
        <SegmentedControl
          accessibleName={t('schoolYear.rotation.title')}
          options={UNITS.map((unit) => ({
            value: unit,
            label: t(unit ? `schoolYear.rotation.${unit}.title` : 'common.everyWeek'),
          }))}
          value={rotation?.unit ?? null}
          onChange={setUnit}
        />
      </View>
      {rotation && (
        <>
          <Stepper
            label={t(`schoolYear.rotation.${rotation.unit}.length`)}
            value={rotation.length}
            valueText={String(rotation.length)}
            step={1}
            isAllowed={(length) =>
              ROTATION_LENGTH_RANGES[rotation.unit].min <= length && length <= ROTATION_LENGTH_RANGES[rotation.unit].max
            }
            onChange={(length) => setCycle({ unit: rotation.unit, length })}
          />
          <ListRow
            title={t('schoolYear.rotation.dateIs', { date: localizer.formatDate(referenceDate, 'short', today) })}
            value={describeRotationIndex(schedule, getUpcomingRotationIndex(schedule, referenceDate), localizer) ?? ''}
            onPress={onEditIndex}
          />
          <SwitchRow
            title={t('schoolYear.rotation.pause')}
            description={t(`schoolYear.rotation.${rotation.unit}.pauseHint`)}
            isOn={rotation.pausesOverBreaks}
            onChange={(pausesOverBreaks) => setCounting({ pausesOverBreaks })}
          />
          {rotation.unit === 'day' && (
            <View style={styles.weekdays}>
              <WeekdayChips
                label={t('schoolYear.rotation.schoolDays')}
                selectedWeekdays={rotation.schoolWeekdays}
                onPress={(weekday) => setCounting({ schoolWeekdays: toggleNumber(rotation.schoolWeekdays, weekday) })}
              />
            </View>
          )}
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  units: { marginVertical: 6 },
  weekdays: { marginTop: 6 },
});
