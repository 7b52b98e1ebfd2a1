import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRotationDay } from '@/domain/text/rotation-text';
import { useToday } from '@/store/hooks';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { useLocalizer } from '@/ui/use-localizer';

import { useFormField, useFormState } from './form-store';

export function ScopeControl(): ReactElement {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const today = useToday();
  const { schedule, session, date: targetDate } = useFormState((state) => state.target);
  const [scope, setScope] = useFormField('scope');
  const [weekdays] = useFormField('weekdays');
  const [rotationDays] = useFormField('rotationDays');
  const [rotationWeeks] = useFormField('rotationWeeks');
  const [enteredDate] = useFormField('date');
  const [day, ...otherDays] = [
    ...weekdays.map((weekday) => localizer.formatWeekday(weekday, 'long')),
    ...rotationDays.map((index) => describeRotationDay(schedule, index, localizer)),
  ];
  // A class of week A does not meet on every such weekday.
  const canNameDay = otherDays.length === 0 && rotationWeeks === null;
  const date = localizer.formatDate(session ? targetDate : enteredDate, 'dayMonth', today);

  return (
    <SegmentedControl
      accessibleName={t('classEditor.scope.label')}
      options={[
        {
          value: 'usual',
          label: day && canNameDay ? t('classEditor.scope.every', { day }) : t('classEditor.scope.repeating'),
        },
        { value: 'date', label: t('classEditor.scope.only', { date }) },
      ]}
      value={scope}
      onChange={setScope}
    />
  );
}
