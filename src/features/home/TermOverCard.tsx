import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getActiveTimetable } from '@/domain/timetable/app-data';
import { findNextTerm } from '@/domain/timetable/new-timetable';
import { activateTimetable } from '@/domain/timetable/settings-edits';
import { useAppNavigation } from '@/navigation/routes';
import { useAppState, useAppStore } from '@/store/hooks';
import { VacationCard } from '@/ui/VacationCard';

/** Opens the term after the active one, or offers to create it. */
export function TermOverCard({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { applyEdit } = useAppStore();
  const nextTerm = useAppState(({ data }) => findNextTerm(data, getActiveTimetable(data)));

  function openNextTerm(): void {
    if (nextTerm) applyEdit((data) => activateTimetable(data, nextTerm.id));
    else navigation.navigate('NextTerm');
  }

  return (
    <VacationCard
      title={title}
      description={nextTerm ? t('home.openNextTerm', { name: nextTerm.name }) : t('home.nextTerm')}
      onPress={openNextTerm}
    />
  );
}
