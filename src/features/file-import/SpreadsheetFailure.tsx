import Grid2x2X from 'lucide-react-native/icons/grid-2x2-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeSpreadsheetError, type SpreadsheetError } from '@/domain/import/spreadsheet/spreadsheet-error';
import { useAppNavigation } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { useLocalizer } from '@/ui/use-localizer';

import { GridExample } from './GridExample';
import { StepBackGuard } from './questions/StepBackGuard';

const LAYOUT_ERROR_CODES: SpreadsheetError['code'][] = ['empty', 'noWeekdays', 'noTimes', 'noClasses', 'invalidLabel'];

type SpreadsheetFailureProps = { error: SpreadsheetError; onBack?: () => void };

export function SpreadsheetFailure({ error, onBack }: SpreadsheetFailureProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const message = describeSpreadsheetError(error, useLocalizer());
  return (
    <Screen header={<ScreenHeader title={t('timetables.import')} />}>
      <EmptyState tone="danger" icon={Grid2x2X} title={t('spreadsheetImport.errorTitle')} message={message}>
        {LAYOUT_ERROR_CODES.includes(error.code) && <GridExample />}
        <Button label={t('common.tryAgain')} onPress={navigation.goBack} />
      </EmptyState>
      <StepBackGuard onBack={onBack} />
    </Screen>
  );
}
