import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Term } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';
import { setTermBound, TERM_BOUNDS } from '@/domain/timetable/term-edits';
import { useActiveSchedule, useToday } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';
import { TermDateSheet } from '@/ui/pickers/TermDateSheet';
import { useLocalizer } from '@/ui/use-localizer';

import { Section } from './Section';
import { useScheduleEdit } from './use-schedule-edit';

export function TermSection({ onEditBound }: { onEditBound: (bound: keyof Term) => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useLocalizer();
  const today = useToday();
  const { term } = useActiveSchedule();
  return (
    <Section title={t('schoolYear.term.title')}>
      {TERM_BOUNDS.map((bound) => (
        <ListRow
          key={bound}
          title={t(`schoolYear.term.${bound}`)}
          value={term[bound] === null ? t('schoolYear.notSet') : formatDate(term[bound], 'short', today)}
          onPress={() => onEditBound(bound)}
        />
      ))}
    </Section>
  );
}

export function TermBoundSheet({ bound, onClose }: { bound: keyof Term; onClose: () => void }): ReactElement {
  const today = useToday();
  const { term } = useActiveSchedule();
  const editSchedule = useScheduleEdit();

  function applyDate(date: IsoDate | null): void {
    editSchedule((schedule) => setTermBound(schedule, bound, date));
    onClose();
  }

  return <TermDateSheet term={term} bound={bound} today={today} onClose={applyDate} />;
}
