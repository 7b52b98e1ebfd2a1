import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import type { Schedule } from '@/domain/schedule/types';
import {
  computePeriods,
  type DayTimes,
  DELAY_CHOICES_MIN,
  REDUCTION_CHOICES_MIN,
} from '@/domain/timetable/periods/day-times';
import { arePeriodsValid } from '@/domain/timetable/periods/period-setup';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { useLocalizer } from '@/ui/use-localizer';

import { BellScheduleChips } from './BellScheduleChips';
import { PeriodPreview } from './PeriodPreview';

const ADJUSTMENTS = [
  { field: 'delayMin', name: 'later', choices: DELAY_CHOICES_MIN },
  { field: 'reductionMin', name: 'shorter', choices: REDUCTION_CHOICES_MIN },
] as const;

type DayTimesFieldsProps = {
  schedule: Schedule;
  times: DayTimes;
  onChange: (times: DayTimes) => void;
  onCreate: () => void;
};

export function DayTimesFields({ schedule, times, onChange, onCreate }: DayTimesFieldsProps): ReactElement {
  const { translate, formatDuration } = useLocalizer();
  const baseTimes = { base: times.base, delayMin: 0, reductionMin: 0 };
  return (
    <>
      <BellScheduleChips
        options={schedule.bellSchedules}
        selectedId={times.base.id}
        onSelect={(base) => onChange({ ...baseTimes, base })}
      >
        <Chip role="button" icon={Plus} label={translate('periods.day.create')} onPress={onCreate} />
      </BellScheduleChips>
      {ADJUSTMENTS.map(({ field, name, choices }) => (
        <ChipGroup key={field} layout="scroll" label={translate(`periods.day.${name}`)}>
          {choices
            .filter((minutes) => arePeriodsValid(computePeriods({ ...baseTimes, [field]: minutes })))
            .map((minutes) => (
              <Chip
                key={minutes}
                role="checkbox"
                label={translate(`periods.day.${name}Choice`, { duration: formatDuration(minutes) })}
                accessibleName={translate(`periods.names.${name}`, { duration: formatDuration(minutes) })}
                isSelected={times[field] === minutes}
                onPress={() => onChange({ ...times, [field]: times[field] === minutes ? 0 : minutes })}
              />
            ))}
        </ChipGroup>
      ))}
      <PeriodPreview periods={computePeriods(times)} firstNumber={schedule.firstPeriodNumber} />
    </>
  );
}
