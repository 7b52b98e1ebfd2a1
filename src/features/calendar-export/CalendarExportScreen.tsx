import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/routes';
import { useActiveTimetable } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';

import { ExportForm } from './ExportForm';

export function CalendarExportScreen({ navigation }: ScreenProps<'CalendarExport'>): ReactElement {
  const { t } = useTranslation();
  const timetable = useActiveTimetable();
  return (
    <Screen header={<ScreenHeader title={t('calendarExport.title')} />}>
      {timetable.schedule.sessions.length > 0 ? (
        <ExportForm timetable={timetable} />
      ) : (
        <EmptyState icon={CalendarPlus} title={t('common.noClassesYet')} message={t('calendarExport.emptyMessage')}>
          <Button label={t('common.addClass')} onPress={() => navigation.navigate('ClassEditor')} />
        </EmptyState>
      )}
    </Screen>
  );
}
