import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { DaysOff } from '@/domain/schedule/types';
import { describeEditError } from '@/domain/text/edit-error-text';
import { countRangeDays, type DateRange, getLatestDate, type IsoDate } from '@/domain/time/date';
import { extendSelection } from '@/domain/time/month-calendar';
import { addDaysOff, deleteDaysOffEntry } from '@/domain/timetable/days-off';
import type { EditError } from '@/domain/timetable/edit-error';
import { MAX_NAME_LENGTH } from '@/domain/timetable/limits';
import { useActiveTimetable, useAppStore, useToday } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { MonthCalendar } from '@/ui/pickers/MonthCalendar';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { TextField } from '@/ui/TextField';
import { useEditToast } from '@/ui/toast/use-edit-toast';
import { useLocalizer } from '@/ui/use-localizer';
import { useSubmitOnce } from '@/ui/use-submit-once';

type DaysOffSheetProps = {
  /** Null adds an entry. */
  entry: DaysOff | null;
  /** The calendar of a new entry opens on its month. */
  lastDate: IsoDate | undefined;
  onSave: (endDate: IsoDate) => void;
  onClose: () => void;
};

export function DaysOffSheet({ entry, lastDate, onSave, onClose }: DaysOffSheetProps): ReactElement {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const today = useToday();
  const timetable = useActiveTimetable();
  const { editSchedule } = useAppStore();
  const showEditToast = useEditToast();
  const submitOnce = useSubmitOnce();
  const sheetRef = useRef<SheetRef>(null);
  const [name, setName] = useState(entry?.name ?? '');
  const [pickedRange, setPickedRange] = useState<DateRange | null>(null);
  const [error, setError] = useState<EditError | null>(null);
  const range = pickedRange ?? entry;
  const termStartDate = timetable.schedule.term.startDate ?? today;

  function selectDate(date: IsoDate): void {
    Keyboard.dismiss();
    setPickedRange((previous) => extendSelection(previous, date));
  }

  function saveEntry(): boolean {
    if (!range) return false;
    const outcome = editSchedule(timetable.id, (schedule) =>
      addDaysOff(entry ? deleteDaysOffEntry(schedule, entry) : schedule, { ...range, name }),
    );
    setError(outcome.ok ? null : outcome.error);
    if (!outcome.ok) return false;
    onSave(range.endDate);
    sheetRef.current?.close();
    return true;
  }

  function deleteEntry(deletedEntry: DaysOff): true {
    showEditToast(
      editSchedule(timetable.id, (schedule) => deleteDaysOffEntry(schedule, deletedEntry)),
      t('common.deleted', { name: deletedEntry.name || localizer.formatDateRange(deletedEntry, today) }),
    );
    sheetRef.current?.close();
    return true;
  }

  const addLabel = range
    ? t('schoolYear.daysOff.addCount', { count: countRangeDays(range) })
    : t('schoolYear.daysOff.add');
  return (
    <Sheet
      ref={sheetRef}
      title={t(entry ? 'schoolYear.daysOff.edit' : 'schoolYear.daysOff.add')}
      action={
        entry && (
          <TextButton
            icon={Trash}
            color="danger"
            label={t('common.delete')}
            onPress={() => submitOnce(() => deleteEntry(entry))}
          />
        )
      }
      footer={
        <>
          {error && <Banner message={describeEditError(error, localizer)} />}
          <Button
            label={entry ? t('common.save') : addLabel}
            isDisabled={range === null}
            onPress={() => submitOnce(saveEntry)}
          />
        </>
      }
      hasUnsavedChanges={pickedRange !== null || name !== (entry?.name ?? '')}
      onClose={onClose}
    >
      <TextField
        label={t('schoolYear.daysOff.name')}
        placeholder={t('schoolYear.daysOff.namePlaceholder')}
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
      />
      <Text variant="label" color="textSecondary">
        {t('schoolYear.daysOff.chooseDates')}
      </Text>
      <MonthCalendar
        today={today}
        selection={range}
        initialDate={entry?.startDate ?? lastDate ?? getLatestDate(today, termStartDate)}
        onSelectDate={selectDate}
      />
    </Sheet>
  );
}
