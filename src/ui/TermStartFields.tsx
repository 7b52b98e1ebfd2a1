import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFullTitle } from '@/domain/text/timetable-text';
import { addDays, type IsoDate } from '@/domain/time/date';
import type { Timetable } from '@/domain/timetable/app-data';
import { canHandOver } from '@/domain/timetable/new-timetable';

import { ListRow } from './ListRow';
import { DateSheet } from './pickers/DateSheet';
import { SwitchRow } from './SwitchRow';
import { useLocalizer } from './use-localizer';

/** A null `startDate` is today. */
export type TermStart = { startDate: IsoDate | null; endsPrevious: boolean };

type TermStartFieldsProps = {
  value: TermStart;
  /** The timetable that the new one can take over from. */
  previous: Timetable | undefined;
  today: IsoDate;
  onChange: (changes: Partial<TermStart>) => void;
  onPickDate: () => void;
};

/** The first day of a new timetable, and whether the previous one ends then. */
export function TermStartFields({ value, previous, today, onChange, onPickDate }: TermStartFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useLocalizer();
  const { startDate, endsPrevious } = value;
  const endText = startDate
    ? t('timetables.endsPreviousOn', { date: formatDate(addDays(startDate, -1), 'short', today) })
    : t('timetables.endsPreviousNow');

  return (
    <>
      <ListRow
        icon={CalendarDays}
        title={t('timetables.firstDay')}
        value={startDate ? formatDate(startDate, 'short', today) : t('timetables.rightAway')}
        onPress={onPickDate}
      />
      {previous && canHandOver(previous.schedule.term, startDate ?? today) && (
        <SwitchRow
          icon={Flag}
          title={t('timetables.endsPrevious', { name: getFullTitle(previous) })}
          description={endsPrevious ? endText : t('timetables.endsPreviousOff')}
          isOn={endsPrevious}
          onChange={(isOn) => onChange({ endsPrevious: isOn })}
        />
      )}
    </>
  );
}

type FirstDaySheetProps = { value: IsoDate | null; today: IsoDate; onClose: (startDate: IsoDate | null) => void };

export function FirstDaySheet({ value, today, onClose }: FirstDaySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DateSheet
      title={t('timetables.firstDay')}
      today={today}
      value={value}
      minDate={addDays(today, 1)}
      clearLabel={t('timetables.rightAway')}
      onClose={onClose}
    />
  );
}
