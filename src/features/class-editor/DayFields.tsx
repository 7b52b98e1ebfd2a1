import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toggleNumber } from '@/domain/common/number-lists';
import { toggleRotationWeek } from '@/domain/timetable/class-form/form-values';
import { Chip } from '@/ui/Chip';
import { RotationChips } from '@/ui/RotationChips';
import { WeekdayChips } from '@/ui/WeekdayChips';

import { useFormField, useFormState } from './form-store';

export function DayFields(): ReactElement {
  const { t } = useTranslation();
  const { schedule, session } = useFormState((state) => state.target);
  const setValues = useFormState((state) => state.setValues);
  const [weekdays] = useFormField('weekdays');
  const [rotationDays] = useFormField('rotationDays');
  const [rotationWeeks, setRotationWeeks] = useFormField('rotationWeeks');
  const { unit, length = 0 } = schedule.rotation ?? {};
  // A new class can be added on several days at once.
  const role = session ? 'radio' : 'checkbox';

  function selectDay<Day extends number>(days: Day[], day: Day): Day[] {
    return session ? [day] : toggleNumber(days, day);
  }

  return (
    <>
      {unit === 'day' && (
        <RotationChips
          schedule={schedule}
          label={t('classEditor.rotationDay')}
          role={role}
          selectedIndexes={rotationDays}
          onPress={(index) => setValues({ rotationDays: selectDay(rotationDays, index), weekdays: [] })}
        />
      )}
      <WeekdayChips
        label={t(unit === 'day' ? 'classEditor.orWeekday' : 'classEditor.day')}
        role={role}
        selectedWeekdays={weekdays}
        onPress={(weekday) => setValues({ weekdays: selectDay(weekdays, weekday), rotationDays: [] })}
      />
      {unit === 'week' && (
        <RotationChips
          schedule={schedule}
          label={t('common.fields.week')}
          role={length > 2 ? 'checkbox' : 'radio'}
          selectedIndexes={rotationWeeks ?? []}
          onPress={(index) => setRotationWeeks(length > 2 ? toggleRotationWeek(rotationWeeks, index, length) : [index])}
        >
          <Chip
            label={t('common.everyWeek')}
            isSelected={rotationWeeks === null}
            onPress={() => setRotationWeeks(null)}
          />
        </RotationChips>
      )}
    </>
  );
}
