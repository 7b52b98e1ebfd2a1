import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { detectFileKind } from '@/domain/import/file-kind';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';

import { CalendarImport } from './CalendarImport';
import { GridImport } from './GridImport';

export function FileImportScreen({ route, navigation }: ScreenProps<'FileImport'>): ReactElement {
  const { t } = useTranslation();
  const { fileName } = route.params;
  const text = 'text' in route.params ? route.params.text : '';
  const fileKind = useMemo(() => detectFileKind(fileName, text), [fileName, text]);
  if (fileKind === 'grid') return <GridImport fileName={fileName} text={text} />;

  return (
    <Screen header={<ScreenHeader title={t('timetables.import')} />}>
      {fileKind === 'calendar' ? (
        <CalendarImport fileName={fileName} text={text} />
      ) : (
        <EmptyState icon={ArchiveRestore} title={t('fileImport.backup.title')} message={t('fileImport.backup.message')}>
          <Button label={t('fileImport.backup.action')} onPress={() => navigation.replace('Backup', { text })} />
        </EmptyState>
      )}
    </Screen>
  );
}
