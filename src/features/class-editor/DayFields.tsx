import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DAYS_PER_WEEK, type Weekday, WEEKDAYS } from '@/domain/date';
import { ROTATION_WEEKS } from '@/domain/schemas';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { useIsLargeText } from '@/ui/use-font-scale';
import { useLocalizer } from '@/ui/use-localizer';

import type { ClassFieldsProps } from './use-class-form';

const LARGE_TEXT_COLUMN_COUNT = 4;

type DayFieldsProps = ClassFieldsProps & { allowsSeveralDays: boolean; hasRotation: boolean };

export function DayFields({ values, onChange, allowsSeveralDays, hasRotation }: DayFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useLocalizer();
  const columnCount = useIsLargeText() ? LARGE_TEXT_COLUMN_COUNT : DAYS_PER_WEEK;

  function getNextWeekdays(pressedWeekday: Weekday): Weekday[] {
    if (!allowsSeveralDays) return [pressedWeekday];
    const otherWeekdays = values.weekdays.filter((weekday) => weekday !== pressedWeekday);
    return values.weekdays.includes(pressedWeekday) ? otherWeekdays : [...otherWeekdays, pressedWeekday];
  }

  return (
    <>
      <ChipGroup label={t('classEditor.day')}>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role={allowsSeveralDays ? 'checkbox' : 'radio'}
            columnCount={columnCount}
            label={formatWeekday(weekday, 'short')}
            accessibleName={formatWeekday(weekday, 'long')}
            isSelected={values.weekdays.includes(weekday)}
            onPress={() => onChange({ weekdays: getNextWeekdays(weekday) })}
          />
        ))}
      </ChipGroup>
      {hasRotation && (
        <ChipGroup label={t('common.fields.week')}>
          {[null, ...ROTATION_WEEKS].map((letter) => (
            <Chip
              key={String(letter)}
              label={letter ? t('common.rotationWeek', { letter }) : t('common.everyWeek')}
              isSelected={values.rotationWeek === letter}
              onPress={() => onChange({ rotationWeek: letter })}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
