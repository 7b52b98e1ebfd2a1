import Bell from 'lucide-react-native/icons/bell';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { describeEditError } from '@/domain/text/edit-error-text';
import { getTimetableTitle } from '@/domain/text/timetable-text';
import type { IsoDate } from '@/domain/time/date';
import type { EditError } from '@/domain/timetable/edit-error';
import { nameSchema } from '@/domain/timetable/schemas';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';
import { FirstDaySheet, TermStartFields } from '@/ui/TermStartFields';
import { useLocalizer } from '@/ui/use-localizer';
import { useSubmitOnce } from '@/ui/use-submit-once';

import { NameFields } from './NameFields';
import { type NewTimetableKind, useNewTimetableForm } from './use-new-timetable-form';

const TITLE_KEYS = {
  empty: 'timetables.newTitle',
  nextTerm: 'timetables.nextTermTitle',
  duplicate: 'timetables.duplicateTitle',
} as const;

type CreateTimetableSheetProps = { request: NewTimetableKind; onCreate?: () => void; onClose: () => void };

export function CreateTimetableSheet({ request, onCreate, onClose }: CreateTimetableSheetProps): ReactElement {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const today = useToday();
  const submitOnce = useSubmitOnce();
  const sheetRef = useRef<SheetRef>(null);
  const { previous, values, setValues, saveTimetable } = useNewTimetableForm(request);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [error, setError] = useState<EditError | null>(null);
  const name = nameSchema.safeParse(values.name).data;

  function submitForm(): boolean {
    setIsSubmitted(true);
    if (name === undefined) return false;
    const saveError = saveTimetable(name);
    setError(saveError);
    if (saveError) return false;
    sheetRef.current?.close();
    onCreate?.();
    return true;
  }

  function openDatePicker(): void {
    Keyboard.dismiss();
    setIsPickingDate(true);
  }

  function closeDatePicker(startDate: IsoDate | null): void {
    setValues({ startDate });
    setIsPickingDate(false);
  }

  return (
    <>
      <Sheet
        ref={sheetRef}
        title={t(TITLE_KEYS[request.kind])}
        footer={
          <>
            {error && <Banner message={describeEditError(error, localizer)} />}
            <Button label={t('timetables.create')} onPress={() => submitOnce(submitForm)} />
          </>
        }
        hasUnsavedChanges={values.name !== ''}
        onClose={onClose}
      >
        <NameFields
          name={values.name}
          label={values.label}
          hasNameError={isSubmitted && name === undefined}
          onChange={setValues}
          onSubmit={() => submitOnce(submitForm)}
        />
        <View>
          <TermStartFields
            value={values}
            previous={previous}
            today={today}
            onChange={setValues}
            onPickDate={openDatePicker}
          />
          {request.kind !== 'duplicate' && previous && previous.schedule.bellSchedules.length > 0 && (
            <SwitchRow
              icon={ListOrdered}
              title={t('timetables.copiesPeriods')}
              description={t('timetables.copiesPeriodsDescription', { name: getTimetableTitle(previous) })}
              isOn={values.copiesPeriods}
              onChange={(copiesPeriods) => setValues({ copiesPeriods })}
            />
          )}
          <SwitchRow
            icon={Bell}
            title={t('timetables.reminds')}
            isOn={values.isReminded}
            onChange={(isReminded) => setValues({ isReminded })}
          />
        </View>
      </Sheet>
      {isPickingDate && <FirstDaySheet value={values.startDate} today={today} onClose={closeDatePicker} />}
    </>
  );
}

export function NextTermSheet({ navigation }: ScreenProps<'NextTerm'>): ReactElement {
  return <CreateTimetableSheet request={{ kind: 'nextTerm' }} onClose={navigation.goBack} />;
}
