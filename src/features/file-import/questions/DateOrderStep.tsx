import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalizer } from '@/ui/use-localizer';

import { OptionCard } from './OptionCard';
import { QuestionScreen } from './QuestionScreen';
import type { StepProps } from './step-props';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

/** Asks how to read a date such as 03/04/2027. */
export function DateOrderStep({
  question: { text, dates },
  previousAnswer,
  onAnswer,
  onBack,
}: StepProps<'dateOrder'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useLocalizer();
  const [dateOrder, setDateOrder] = useState(previousAnswer.dateOrder);
  return (
    <QuestionScreen
      title={t('spreadsheetImport.dateOrder.title', { text })}
      message={t('spreadsheetImport.dateOrder.message')}
      isAnswered={dateOrder !== undefined}
      onContinue={() => onAnswer({ dateOrder })}
      onBack={onBack}
    >
      {DATE_ORDERS.map((order) => (
        <OptionCard
          key={order}
          title={formatDate(dates[order], 'dayMonthYear')}
          description={t(`spreadsheetImport.dateOrder.${order}`)}
          isSelected={order === dateOrder}
          onPress={() => setDateOrder(order)}
        />
      ))}
    </QuestionScreen>
  );
}
