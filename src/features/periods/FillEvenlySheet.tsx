import { type ReactElement, useRef, useState } from 'react';

import { changePattern, type PeriodSetup, spaceEvenly } from '@/domain/timetable/periods/period-setup';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { PatternFields } from '@/ui/periods/PatternFields';
import { PeriodFormSheets } from '@/ui/periods/PeriodFormSheets';
import { usePeriodForm } from '@/ui/periods/use-period-form';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { useLocalizer } from '@/ui/use-localizer';

import { PeriodPreview } from './PeriodPreview';

const START_OFFSETS_MIN = [0, 30, 60, 90, 120];

type FillEvenlySheetProps = {
  setup: PeriodSetup;
  usualStartMin: number;
  onChange: (setup: PeriodSetup) => void;
  onClose: () => void;
};

/** Replaces the times of `setup` only on confirmation, because even spacing drops those that were set one by one. */
export function FillEvenlySheet({ setup, usualStartMin, onChange, onClose }: FillEvenlySheetProps): ReactElement {
  const { translate, formatTime } = useLocalizer();
  const sheetRef = useRef<SheetRef>(null);
  const [initialSetup] = useState(() => spaceEvenly(setup));
  const form = usePeriodForm(() => initialSetup);
  const startChoices = START_OFFSETS_MIN.flatMap(
    (offsetMin) => changePattern(form.setup, { startMin: usualStartMin + offsetMin }) ?? [],
  );

  function submitSetup(): void {
    onChange(form.setup);
    sheetRef.current?.close();
  }

  return (
    <>
      <Sheet
        ref={sheetRef}
        title={translate('periods.fill.title')}
        footer={<Button label={translate('periods.fill.confirm')} onPress={submitSetup} />}
        hasUnsavedChanges={form.setup !== initialSetup}
        onClose={onClose}
      >
        <ChipGroup layout="scroll">
          {startChoices.map((choice) => (
            <Chip
              key={choice.pattern.startMin}
              label={formatTime(choice.pattern.startMin)}
              isSelected={choice.pattern.startMin === form.setup.pattern.startMin}
              onPress={() => form.setSetup(choice)}
            />
          ))}
        </ChipGroup>
        <PatternFields form={form} />
        <PeriodPreview periods={form.setup.periods} firstNumber={setup.firstNumber} />
      </Sheet>
      <PeriodFormSheets form={form} />
    </>
  );
}
