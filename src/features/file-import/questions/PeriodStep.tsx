import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { suggestPeriodSetup } from '@/domain/import/spreadsheet/resolve/period-times';
import { describeSetupError } from '@/domain/text/period-text';
import { createSetup } from '@/domain/timetable/periods/period-setup';
import { PeriodForm } from '@/ui/periods/PeriodForm';
import { PeriodFormSheets } from '@/ui/periods/PeriodFormSheets';
import { usePeriodForm } from '@/ui/periods/use-period-form';
import { useLocalizer } from '@/ui/use-localizer';

import { QuestionScreen } from './QuestionScreen';
import type { StepProps } from './step-props';

/** Asks for the times of a table that has period numbers only. */
export function PeriodStep({ question, previousAnswer, onAnswer, onBack }: StepProps<'periods'>): ReactElement {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const { firstNumber, lastNumber } = question;
  const form = usePeriodForm(() =>
    previousAnswer.periods ? createSetup(previousAnswer.periods, { firstNumber }) : suggestPeriodSetup(question),
  );
  const [initialSetup] = useState(form.setup);
  const periods = form.setup.periods.filter((period) => period !== null);
  const hasEnoughPeriods = periods.length > lastNumber - firstNumber;

  return (
    <>
      <QuestionScreen
        title={t('spreadsheetImport.periods.title')}
        message={t('spreadsheetImport.periods.message')}
        errorMessage={
          hasEnoughPeriods
            ? describeSetupError(form.setup, localizer)
            : t('spreadsheetImport.periods.tooFew', { number: lastNumber })
        }
        hasUnsavedChanges={form.setup !== initialSetup}
        onContinue={() => onAnswer({ periods })}
        onBack={onBack}
      >
        <PeriodForm form={form} />
      </QuestionScreen>
      <PeriodFormSheets form={form} />
    </>
  );
}
