import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { useColors } from '@/ui/theme/use-colors';

export function SpreadsheetProgress({ fileName }: { fileName: string | null }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const title = t('spreadsheetImport.reading');
  return (
    <Screen header={<ScreenHeader title={t('timetables.import')} />}>
      <EmptyState icon={FileSpreadsheet} title={title} message={fileName ?? ''}>
        <ActivityIndicator aria-label={title} color={colors.accent} />
      </EmptyState>
    </Screen>
  );
}
