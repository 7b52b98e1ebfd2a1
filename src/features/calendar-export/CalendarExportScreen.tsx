import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isTermOver } from '@/domain/schedule/term-status';
import type { ScreenProps } from '@/navigation/routes';
import { useActiveTimetable, useToday } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';

import { ExportForm } from './ExportForm';

export function CalendarExportScreen({ navigation }: ScreenProps<'CalendarExport'>): ReactElement {
  const { t } = useTranslation();
  const timetable = useActiveTimetable();
  const today = useToday();
  const hasSessions = timetable.schedule.sessions.length > 0;
  const hasEnded = isTermOver(timetable.schedule, today);
  return (
    <Screen header={<ScreenHeader title={t('calendarExport.title')} />}>
      {hasSessions && !hasEnded && <ExportForm timetable={timetable} />}
      {hasEnded && (
        <EmptyState icon={CalendarPlus} title={t('common.termOver')} message={t('calendarExport.termOverMessage')}>
          <Button label={t('home.nextTerm')} onPress={() => navigation.navigate('NextTerm')} />
        </EmptyState>
      )}
      {!hasSessions && (
        <EmptyState icon={CalendarPlus} title={t('common.noClassesYet')} message={t('calendarExport.emptyMessage')}>
          <Button label={t('common.addClass')} onPress={() => navigation.navigate('ClassEditor')} />
        </EmptyState>
      )}
    </Screen>
  );
}
