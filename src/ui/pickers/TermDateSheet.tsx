import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Term } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';

import { DateSheet } from './DateSheet';

type TermDateSheetProps = { term: Term; bound: keyof Term; today: IsoDate; onClose: (date: IsoDate | null) => void };

/** Picks the first or last day of `term`. */
export function TermDateSheet({ term, bound, today, onClose }: TermDateSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DateSheet
      title={t(`schoolYear.term.${bound}`)}
      description={t(`schoolYear.term.hints.${bound}`)}
      today={today}
      value={term[bound]}
      minDate={(bound === 'endDate' && term.startDate) || undefined}
      clearLabel={t('schoolYear.term.clear')}
      onClose={onClose}
    />
  );
}
