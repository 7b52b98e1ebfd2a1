import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findImportStartDate } from '@/domain/import/save-draft';
import type { IsoDate } from '@/domain/time/date';
import type { Timetable, TimetableDraft } from '@/domain/timetable/app-data';
import type { StartOptions } from '@/domain/timetable/new-timetable';
import { useToday } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/sheet/Sheet';
import { FirstDaySheet, type TermStart, TermStartFields } from '@/ui/TermStartFields';

type TermStartSheetProps = {
  draft: TimetableDraft;
  previous: Timetable;
  isReminded: boolean;
  onSave: (options: StartOptions) => void;
  onClose: () => void;
};

/** Asks when an imported timetable takes over from `previous`. */
export function TermStartSheet({ draft, previous, isReminded, onSave, onClose }: TermStartSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [value, setValue] = useState<TermStart>({
    startDate: findImportStartDate(draft, previous, today),
    endsPrevious: true,
  });
  const [isPickingDate, setIsPickingDate] = useState(false);
  const options = {
    startDate: value.startDate,
    previousTimetableId: value.endsPrevious ? previous.id : null,
    isReminded,
  };

  function closeDatePicker(startDate: IsoDate | null): void {
    setValue({ ...value, startDate });
    setIsPickingDate(false);
  }

  return (
    <>
      <Sheet
        title={t('timetables.startTitle')}
        footer={<Button label={t('common.save')} onPress={() => onSave(options)} />}
        onClose={onClose}
      >
        <View>
          <TermStartFields
            value={value}
            previous={previous}
            today={today}
            onChange={(changes) => setValue({ ...value, ...changes })}
            onPickDate={() => setIsPickingDate(true)}
          />
        </View>
      </Sheet>
      {isPickingDate && <FirstDaySheet value={value.startDate} today={today} onClose={closeDatePicker} />}
    </>
  );
}
