import CalendarOff from 'lucide-react-native/icons/calendar-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isOccurrenceEdit } from '@/domain/timetable/class-form/form-target';
import { SwitchRow } from '@/ui/SwitchRow';

import { DayFields } from './DayFields';
import { useFormField, useFormState } from './form-store';
import { ColorRow, DateRow, DateTimeRow, NoteRow, WeeksRow } from './PickerRows';
import { TimeFields } from './TimeFields';

function DatedFields(): ReactElement {
  const { t } = useTranslation();
  const target = useFormState((state) => state.target);
  const [isTest, setIsTest] = useFormField('isTest');
  const [isCancelled, setIsCancelled] = useFormField('isCancelled');
  const isSingleDateClass = !isOccurrenceEdit(target, 'date');
  return (
    <>
      {isSingleDateClass && <TimeFields />}
      <View>
        {isSingleDateClass ? <DateRow /> : <DateTimeRow />}
        {isSingleDateClass && <ColorRow />}
        <NoteRow />
        <SwitchRow icon={PencilLine} title={t('week.tags.test')} isOn={isTest} onChange={setIsTest} />
        {target.session && (
          <SwitchRow icon={CalendarOff} title={t('week.tags.cancelled')} isOn={isCancelled} onChange={setIsCancelled} />
        )}
      </View>
    </>
  );
}

/** The fields that differ between every date of a class and one date. */
export function ScopeFields(): ReactElement {
  const [scope] = useFormField('scope');
  if (scope === 'date') return <DatedFields />;
  return (
    <>
      <DayFields />
      <TimeFields />
      <View>
        <ColorRow />
        <NoteRow />
        <WeeksRow />
      </View>
    </>
  );
}
