import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinText } from '@/domain/text/join-text';
import { getEndMin, type TimeRange } from '@/domain/time/minutes';
import { MINUTE_STEP } from '@/domain/timetable/periods/period-pattern';
import { insertPeriodBefore, type PeriodSetup, removePeriod } from '@/domain/timetable/periods/period-setup';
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
  onChange: (setup: PeriodSetup) => void;
  onClose: () => void;
};

export function PeriodSheet({ setup, index, onChange, onClose }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useLocalizer();
  const sheetRef = useRef<SheetRef>(null);
  const submitOnce = useSubmitOnce();
  const { values, movedPeriodCount, errorMessage, isAllowed, setValues } = usePeriodAdjustment(setup, index, onChange);
  const [pickedField, setPickedField] = useState<keyof TimeRange | null>(null);
  // The length is shown and picked as an end time.
  const shownMinutes = { startMin: values.startMin, durationMin: getEndMin(values) };
  const reducedSetup = removePeriod(setup, index);
  const extendedSetup = insertPeriodBefore(setup, index);
  // Decided once, because a change of the sheet's height would move the steppers from under the finger.
  const [offersInsertion] = useState(extendedSetup !== null);
  const movedText = movedPeriodCount > 0 ? t('periods.sheet.movedPeriods', { count: movedPeriodCount }) : null;

  function submitSetup(changedSetup: PeriodSetup | null): void {
    submitOnce(() => {
      if (changedSetup) onChange(changedSetup);
      sheetRef.current?.close();
      return true;
    });
  }

  function applyPickedTime(minute: number): void {
    setValues(pickedField === 'startMin' ? { startMin: minute } : { durationMin: minute - values.startMin });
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
              valueText={formatTime(shownMinutes[field])}
              step={MINUTE_STEP}
              isAllowed={(value) => isAllowed({ [field]: value })}
              onChange={(value) => setValues({ [field]: value })}
              onPressValue={() => setPickedField(field)}
            />
          ))}
        </View>
        <Text variant="caption" color="textSecondary" align="right">
          {joinText([movedText, formatDuration(values.durationMin)])}
        </Text>
        {index < setup.periods.length - 1 && (
          <SwitchRow
            title={t('periods.sheet.shiftLater')}
            isOn={values.shiftsLaterPeriods}
            onChange={(shiftsLaterPeriods) => setValues({ shiftsLaterPeriods })}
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
