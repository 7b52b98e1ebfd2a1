import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, DAYS_PER_WEEK, getMonday } from '@/domain/time/date';
import { useToday } from '@/store/hooks';
import { MonthCalendar } from '@/ui/pickers/MonthCalendar';
import { Text } from '@/ui/Text';
import { useLocalizer } from '@/ui/use-localizer';

import { QuestionScreen } from './QuestionScreen';
import type { StepProps } from './step-props';

/** Asks for the dates of the first week of a table that has week numbers. */
export function FirstWeekStep({
  question: { weekNumber, lastWeekNumber },
  previousAnswer,
  onAnswer,
  onBack,
}: StepProps<'firstWeek'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useLocalizer();
  const today = useToday();
  const [monday, setMonday] = useState(previousAnswer.firstWeekDate);
  const termDayCount = (lastWeekNumber - weekNumber + 1) * DAYS_PER_WEEK;
  const weekNumbers = { first: weekNumber, last: lastWeekNumber };

  return (
    <QuestionScreen
      title={t('spreadsheetImport.firstWeek.title', weekNumbers)}
      message={t('spreadsheetImport.firstWeek.message', weekNumbers)}
      isAnswered={monday !== undefined}
      onContinue={() => onAnswer({ firstWeekDate: monday })}
      onBack={onBack}
    >
      <MonthCalendar
        today={today}
        selection={monday ? { startDate: monday, endDate: addDays(monday, DAYS_PER_WEEK - 1) } : null}
        onSelectDate={(date) => setMonday(getMonday(date))}
      />
      {monday !== undefined && (
        <Text variant="labelBold" color="accent" align="center">
          {t('spreadsheetImport.firstWeek.summary', {
            ...weekNumbers,
            dates: formatDateRange({ startDate: monday, endDate: addDays(monday, termDayCount - 1) }, today),
          })}
        </Text>
      )}
    </QuestionScreen>
  );
}
