import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listHeldPeriods } from '@/domain/schedule/session-time';
import { joinText } from '@/domain/text/join-text';
import { getEndMin, isEndingByMidnight, MINUTES_PER_DAY } from '@/domain/time/minutes';
import { listDurationChoices, listStartChoices } from '@/domain/timetable/class-form/time-choices';
import { chooseDuration, choosePeriod, chooseStartTime } from '@/domain/timetable/class-form/time-entry';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { useLocalizer } from '@/ui/use-localizer';

import { useFormState } from './form-store';
import { useFormTime } from './use-form-time';

function StartChips(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useLocalizer();
  const { sessions, firstPeriodNumber } = useFormState((state) => state.target.schedule);
  const openPicker = useFormState((state) => state.openPicker);
  const { entry, setEntry, periods, range } = useFormTime();
  const choices = listStartChoices(sessions, periods);
  const customStart = entry.kind === 'clock' && !choices.includes(entry.startMin) ? formatTime(entry.startMin) : null;

  return (
    <ChipGroup
      label={t(periods.length > 0 ? 'classEditor.period' : 'classEditor.starts')}
      detail={range ? undefined : t('classEditor.notHeld')}
      layout="scroll"
    >
      <Chip
        role="button"
        icon={Clock}
        label={customStart ?? t('classEditor.otherStart')}
        accessibleName={joinText([t('classEditor.otherStartName'), customStart], ', ')}
        isSelected={customStart !== null}
        onPress={() => openPicker('startTime')}
      />
      {listHeldPeriods(periods).map(({ index }) => (
        <Chip
          key={index}
          label={String(index + firstPeriodNumber)}
          accessibleName={t('common.period', { number: index + firstPeriodNumber })}
          isSelected={entry.kind === 'period' && entry.index === index}
          onPress={() => setEntry(choosePeriod(entry, index, periods))}
        />
      ))}
      {choices.map((startMin) => (
        <Chip
          key={startMin}
          label={formatTime(startMin)}
          isSelected={entry.kind === 'clock' && entry.startMin === startMin}
          onPress={() => setEntry(chooseStartTime(entry, startMin, periods))}
        />
      ))}
    </ChipGroup>
  );
}

function LengthChips(): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useLocalizer();
  const { sessions } = useFormState((state) => state.target.schedule);
  const openPicker = useFormState((state) => state.openPicker);
  const { entry, setEntry, periods, range } = useFormTime();
  if (!range) return null;

  const formatLength = (minutes: number): string => t('calendar.minutes', { minutes });
  const choices = listDurationChoices(sessions, periods, entry);
  const customLength =
    choices.includes(range.durationMin) || range.durationMin <= 0 ? null : formatLength(range.durationMin);
  const endTime = formatTime(getEndMin(range) - (isEndingByMidnight(range) ? 0 : MINUTES_PER_DAY));
  return (
    <ChipGroup label={t('classEditor.length')} detail={`${formatTime(range.startMin)}–${endTime}`} layout="scroll">
      <Chip
        role="button"
        label={customLength ?? t('classEditor.customEnd')}
        accessibleName={joinText([t('classEditor.endTime'), customLength], ', ')}
        isSelected={customLength !== null}
        onPress={() => openPicker('endTime')}
      />
      {choices.map((durationMin) => (
        <Chip
          key={durationMin}
          label={durationMin === range.durationMin ? formatLength(durationMin) : String(durationMin)}
          accessibleName={formatLength(durationMin)}
          isSelected={durationMin === range.durationMin}
          onPress={() => setEntry(chooseDuration(entry, durationMin, periods))}
        />
      ))}
    </ChipGroup>
  );
}

export function TimeFields(): ReactElement {
  return (
    <>
      <StartChips />
      <LengthChips />
    </>
  );
}
