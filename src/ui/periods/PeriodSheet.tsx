import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinText } from '@/domain/text/join-text';
import { describePeriodOverlap } from '@/domain/text/period-text';
import { getEndMin, type TimeRange } from '@/domain/time/minutes';
import { insertPeriodBefore, removePeriod } from '@/domain/timetable/periods/period-changes';
import { MINUTE_STEP } from '@/domain/timetable/periods/period-pattern';
import type { PeriodSetup } from '@/domain/timetable/periods/period-setup';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { TimeSheet } from '@/ui/pickers/TimeSheet';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { Stepper } from '@/ui/Stepper';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { useLocalizer } from '@/ui/use-localizer';
import { useSubmitOnce } from '@/ui/use-submit-once';

import { usePeriodAdjustment } from './use-period-adjustment';

const TIME_FIELDS = ['startMin', 'durationMin'] as const;

type PeriodSheetProps = {
  setup: PeriodSetup;
  index: number;
  offersNotHeld: boolean;
  onChange: (setup: PeriodSetup) => void;
  onClose: () => void;
};

export function PeriodSheet({ setup, index, offersNotHeld, onChange, onClose }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const sheetRef = useRef<SheetRef>(null);
  const submitOnce = useSubmitOnce();
  const { values, hasLaterPeriods, errorMessage, isAllowed, setValues } = usePeriodAdjustment(setup, index, onChange);
  const [pickedField, setPickedField] = useState<keyof TimeRange | null>(null);
  // The length is shown and picked as an end time.
  const shownMinutes = { startMin: values.startMin, durationMin: getEndMin(values) };
  const reducedSetup = setup.isUsual ? removePeriod(setup, index) : null;
  const extendedSetup = setup.isUsual ? insertPeriodBefore(setup, index) : null;
  // Decided once, because a change of the sheet's height would move the steppers from under the finger.
  const [offersInsertion] = useState(extendedSetup !== null);
  const overlapText = describePeriodOverlap(setup, index, localizer);
  const lengthText = values.isHeld ? localizer.formatDuration(values.durationMin) : t('periods.notHeld');

  function submitSetup(changedSetup: PeriodSetup | null): void {
    submitOnce(() => {
      if (changedSetup) onChange(changedSetup);
      sheetRef.current?.close();
      return true;
    });
  }

  function applyPickedTime(minute: number): void {
    const changes = pickedField === 'startMin' ? { startMin: minute } : { durationMin: minute - values.startMin };
    setValues({ ...changes, isHeld: true });
    setPickedField(null);
  }

  return (
    <>
      <Sheet
        ref={sheetRef}
        title={t('common.period', { number: setup.firstNumber + index })}
        action={
          reducedSetup && (
            <TextButton
              icon={Trash}
              color="danger"
              label={t('common.delete')}
              onPress={() => submitSetup(reducedSetup)}
            />
          )
        }
        footer={
          <>
            {errorMessage !== null && <Banner message={errorMessage} />}
            <Button label={t('common.done')} onPress={() => sheetRef.current?.close()} />
          </>
        }
        onClose={onClose}
      >
        <View>
          {TIME_FIELDS.map((field) => (
            <Stepper
              key={field}
              label={t(`periods.sheet.${field}`)}
              value={values[field]}
              valueText={localizer.formatTime(shownMinutes[field])}
              step={MINUTE_STEP}
              isAllowed={(value) => isAllowed({ [field]: value, isHeld: true })}
              onChange={(value) => setValues({ [field]: value, isHeld: true })}
              onPressValue={() => setPickedField(field)}
            />
          ))}
        </View>
        <Text variant="caption" color={overlapText ? 'danger' : 'textSecondary'} align="right">
          {joinText([overlapText, lengthText])}
        </Text>
        {hasLaterPeriods && (
          <SwitchRow
            title={t('periods.sheet.shiftLater')}
            isOn={values.shiftsLaterPeriods}
            onChange={(shiftsLaterPeriods) => setValues({ shiftsLaterPeriods })}
          />
        )}
        {offersNotHeld && (
          <SwitchRow
            title={t('periods.notHeld')}
            description={t('periods.sheet.notHeldDescription')}
            isOn={!values.isHeld}
            onChange={(isOn) => setValues({ isHeld: !isOn })}
          />
        )}
        {offersInsertion && (
          <Button
            variant="secondary"
            icon={Plus}
            label={t('periods.sheet.insertBefore')}
            isDisabled={!extendedSetup}
            onPress={() => submitSetup(extendedSetup)}
          />
        )}
      </Sheet>
      {pickedField && (
        <TimeSheet
          title={t(`periods.sheet.${pickedField}`)}
          initialMinute={shownMinutes[pickedField]}
          isEndTime={pickedField === 'durationMin'}
          onClose={applyPickedTime}
        />
      )}
    </>
  );
}
