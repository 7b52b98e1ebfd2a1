import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRotationChange } from '@/domain/text/school-year-text';
import {
  countSessionChanges,
  DEFAULT_CONVERSION_OPTIONS,
  hasDifferentWeeks,
} from '@/domain/timetable/rotation-conversion';
import { changeRotation, type RotationCycle } from '@/domain/timetable/rotation-edits';
import { useActiveSchedule, useToday } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { RotationChips } from '@/ui/RotationChips';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { useLocalizer } from '@/ui/use-localizer';
import { useSubmitOnce } from '@/ui/use-submit-once';

import { useScheduleEdit } from './use-schedule-edit';

type RotationChangeSheetProps = { cycle: RotationCycle | null; onClose: () => void };

/** Says what `cycle` does to the classes before it is applied. */
export function RotationChangeSheet({ cycle, onClose }: RotationChangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const today = useToday();
  const editSchedule = useScheduleEdit();
  const submitOnce = useSubmitOnce();
  const sheetRef = useRef<SheetRef>(null);
  // The schedule from when the sheet opened, so that the text does not change while it slides out.
  const [schedule] = useState(useActiveSchedule());
  const [options, setOptions] = useState(DEFAULT_CONVERSION_OPTIONS);
  const { removedCount } = countSessionChanges(schedule, changeRotation(schedule, cycle, options, today));

  function applyChange(): true {
    editSchedule((current) => changeRotation(current, cycle, options, today), t('schoolYear.rotation.changed'));
    sheetRef.current?.close();
    return true;
  }

  return (
    <Sheet
      ref={sheetRef}
      title={
        cycle
          ? t(`schoolYear.rotation.${cycle.unit}.question`, { length: cycle.length })
          : t('schoolYear.rotation.endQuestion')
      }
      footer={
        <>
          {removedCount > 0 && <Banner message={t('schoolYear.rotation.removal', { count: removedCount })} />}
          <Button label={t('schoolYear.rotation.confirm')} onPress={() => submitOnce(applyChange)} />
          <Button variant="text" label={t('common.cancel')} onPress={() => sheetRef.current?.close()} />
        </>
      }
      onClose={onClose}
    >
      <Text color="textSecondary">{describeRotationChange(schedule, cycle, options, localizer)}</Text>
      {cycle?.unit !== 'week' && hasDifferentWeeks(schedule) && (
        <RotationChips
          schedule={schedule}
          label={t('schoolYear.rotation.keep')}
          selectedIndexes={[options.keptWeekIndex]}
          onPress={(keptWeekIndex) => setOptions({ ...options, keptWeekIndex })}
        />
      )}
      {cycle?.unit === 'day' && schedule.rotation?.unit !== 'day' && (
        <SwitchRow
          title={t('schoolYear.rotation.convert')}
          isOn={options.convertsWeekdays}
          onChange={(convertsWeekdays) => setOptions({ ...options, convertsWeekdays })}
        />
      )}
    </Sheet>
  );
}
