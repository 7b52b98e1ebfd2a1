import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { changePattern } from '@/domain/timetable/periods/period-setup';
import { Button } from '@/ui/Button';
import { TimeSheet } from '@/ui/pickers/TimeSheet';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { useShowToast } from '@/ui/toast/ToastProvider';

import { PatternStepper } from './PatternStepper';
import { PeriodSheet } from './PeriodSheet';
import type { PeriodFormState } from './use-period-form';

type PeriodFormSheetsProps = { form: PeriodFormState; offersNotHeld?: boolean };

/** The sheet that `PatternFields` or `PeriodList` has opened, if any. */
export function PeriodFormSheets({ form, offersNotHeld = false }: PeriodFormSheetsProps): ReactElement | null {
  const { setup, setSetup, openSheet, setOpenSheet } = form;
  const { t } = useTranslation();
  const showToast = useShowToast();
  const sheetRef = useRef<SheetRef>(null);
  const handleClose = (): void => setOpenSheet(null);

  function applyFirstStart(startMin: number): void {
    const changedSetup = changePattern(setup, { startMin });
    if (changedSetup) setSetup(changedSetup);
    else showToast({ message: t('periods.errors.outsideDay') });
    handleClose();
  }

  if (!openSheet) return null;
  if (openSheet.kind === 'period') {
    return (
      <PeriodSheet
        setup={setup}
        index={openSheet.index}
        offersNotHeld={offersNotHeld}
        onChange={setSetup}
        onClose={handleClose}
      />
    );
  }
  if (openSheet.field === 'startMin') {
    return (
      <TimeSheet
        title={t('periods.pattern.startMin')}
        initialMinute={setup.pattern.startMin}
        onClose={applyFirstStart}
      />
    );
  }
  return (
    <Sheet
      ref={sheetRef}
      title={t('common.timePicker.exactMinute')}
      footer={<Button label={t('common.done')} onPress={() => sheetRef.current?.close()} />}
      onClose={handleClose}
    >
      <PatternStepper field={openSheet.field} step={1} setup={setup} onChange={setSetup} />
    </Sheet>
  );
}
