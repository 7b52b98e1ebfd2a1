import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listSkippableDates } from '@/domain/schedule/occurrences';
import type { ClassSession, Schedule } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';
import { useAppState } from '@/store/hooks';
import { SwitchRow } from '@/ui/SwitchRow';
import { useLocalizer } from '@/ui/use-localizer';

import type { ClassFieldsProps } from './use-class-form';

type SkipSwitchesProps = ClassFieldsProps & { schedule: Schedule; session: ClassSession };

export function SkipSwitches({ schedule, session, values, onChange }: SkipSwitchesProps): ReactElement[] {
  const { t } = useTranslation();
  const { formatDate } = useLocalizer();
  const now = useAppState((state) => state.now);
  const {
    startMin,
    rotationWeek,
    weekdays: [weekday = session.weekday],
  } = values;

  function setSkipped(date: IsoDate, isSkipped: boolean): void {
    const otherDates = values.excludedDates.filter((other) => other !== date);
    onChange({ excludedDates: isSkipped ? [...otherDates, date].sort() : otherDates });
  }

  return listSkippableDates(schedule, { ...session, weekday, startMin, rotationWeek }, now).map((date) => (
    <SwitchRow
      key={date}
      icon={CalendarOff}
      title={t('classEditor.skip', { date: formatDate(date, 'short') })}
      isOn={values.excludedDates.includes(date)}
      onChange={(isOn) => setSkipped(date, isOn)}
    />
  ));
}
