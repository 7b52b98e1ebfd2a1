import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getEndMin } from '@/domain/time/minutes';
import { chooseEndTime, chooseStartTime, DEFAULT_TIME_RANGE } from '@/domain/timetable/class-form/time-entry';
import { TimeSheet } from '@/ui/pickers/TimeSheet';

import type { PickerProps } from './form-store';
import { useFormTime } from './use-form-time';

export function StartTimeSheet({ onClose }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const { entry, setEntry, periods, range } = useFormTime();

  function applyStart(startMin: number): void {
    // An unchanged start leaves a class in its period.
    if (startMin !== range?.startMin) setEntry(chooseStartTime(entry, startMin, periods));
    onClose();
  }

  return (
    <TimeSheet
      title={t('classEditor.startTime')}
      initialMinute={(range ?? DEFAULT_TIME_RANGE).startMin}
      onClose={applyStart}
    />
  );
}

export function EndTimeSheet({ onClose }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const { entry, setEntry, range } = useFormTime();

  function applyEnd(endMin: number): void {
    setEntry(chooseEndTime(entry, endMin));
    onClose();
  }

  return (
    <TimeSheet
      isEndTime
      title={t('classEditor.endTime')}
      initialMinute={getEndMin(range ?? DEFAULT_TIME_RANGE)}
      onClose={applyEnd}
    />
  );
}
