import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { detectFileKind } from '@/domain/import/file-kind';
import { readDelimitedText } from '@/domain/import/spreadsheet/table/delimited-text';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';

import { CalendarImport } from './CalendarImport';
import { TableImport } from './TableImport';
import { WorkbookImport } from './WorkbookImport';

export function FileImportScreen({ route: { params }, navigation }: ScreenProps<'FileImport'>): ReactElement {
  const { t } = useTranslation();
  if ('workbookBase64' in params) return <WorkbookImport {...params} />;
  const { fileName, text } = params;
  const fileKind = detectFileKind(fileName, text);
  if (fileKind === 'spreadsheet') return <TableImport fileName={fileName} table={readDelimitedText(text)} />;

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
