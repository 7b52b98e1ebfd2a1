import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getUsualPeriods, listHeldPeriods, resolveTime } from '@/domain/schedule/session-time';
import type { Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import { getEndMin, isEndingByMidnight, MINUTES_PER_DAY } from '@/domain/time/minutes';
import { listDurationChoices, listStartChoices } from '@/domain/timetable/time-choices';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { useLocalizer } from '@/ui/use-localizer';

import type { ClassFieldsProps } from './use-class-form';

type TimeFieldsProps = ClassFieldsProps & { schedule: Schedule; onOpenPicker: (name: 'startTime' | 'endTime') => void };

export function TimeFields({ values, onChange, schedule, onOpenPicker }: TimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useLocalizer();
  const periods = listHeldPeriods(getUsualPeriods(schedule));
  const ranges = schedule.sessions.flatMap(({ time }) => resolveTime(time, getUsualPeriods(schedule)));
  const startChoices = listStartChoices(ranges, periods);
  const durationChoices = listDurationChoices(ranges, periods, values.startMin);

  const formatLength = (minutes: number): string => t('calendar.minutes', { minutes });
  const hasStartChip = [...periods.map(({ startMin }) => startMin), ...startChoices].includes(values.startMin);
  const customStart = hasStartChip ? null : formatTime(values.startMin);
  const customLength =
    durationChoices.includes(values.durationMin) || values.durationMin <= 0 ? null : formatLength(values.durationMin);
  const endTime = formatTime(getEndMin(values) - (isEndingByMidnight(values) ? 0 : MINUTES_PER_DAY));

  return (
    <>
      <ChipGroup label={t(periods.length > 0 ? 'classEditor.period' : 'classEditor.starts')} layout="scroll">
        <Chip
          role="button"
          icon={Clock}
          label={customStart ?? t('classEditor.otherStart')}
          accessibleName={joinText([t('classEditor.otherStartName'), customStart], ', ')}
          isSelected={customStart !== null}
          onPress={() => onOpenPicker('startTime')}
        />
        {periods.map((period, index) => (
          <Chip
            key={period.startMin}
            label={String(index + 1)}
            accessibleName={t('common.period', { number: index + 1 })}
            isSelected={period.startMin === values.startMin}
            onPress={() => onChange(period)}
          />
        ))}
        {startChoices.map((startMin) => (
          <Chip
            key={startMin}
            label={formatTime(startMin)}
            isSelected={startMin === values.startMin}
            onPress={() => onChange({ startMin })}
          />
        ))}
      </ChipGroup>
      <ChipGroup label={t('classEditor.length')} detail={`${formatTime(values.startMin)}–${endTime}`} layout="scroll">
        <Chip
          role="button"
          label={customLength ?? t('classEditor.customEnd')}
          accessibleName={joinText([t('classEditor.endTime'), customLength], ', ')}
          isSelected={customLength !== null}
          onPress={() => onOpenPicker('endTime')}
        />
        {durationChoices.map((durationMin) => (
          <Chip
            key={durationMin}
            label={durationMin === values.durationMin ? formatLength(durationMin) : String(durationMin)}
            accessibleName={formatLength(durationMin)}
            isSelected={durationMin === values.durationMin}
            onPress={() => onChange({ durationMin })}
          />
        ))}
      </ChipGroup>
    </>
  );
}
