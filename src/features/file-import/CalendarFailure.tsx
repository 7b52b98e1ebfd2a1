import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SCHEDULE_LIMITS } from '@/domain/timetable/limits';
import { useAppNavigation } from '@/navigation/routes';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { usePickFile } from '@/ui/use-pick-file';

import { OmissionSummary } from './OmissionSummary';
import type { CalendarFailureCause } from './use-calendar-import';

export function CalendarFailure({ error }: { error: CalendarFailureCause }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { pickFile, isBusy, errorMessage } = usePickFile();

  async function importAnotherFile(): Promise<void> {
    const file = await pickFile();
    if (file && navigation.isFocused()) navigation.replace('FileImport', file);
  }

  return (
    <EmptyState
      tone="danger"
      icon={CalendarX}
      title={t(`fileImport.errors.${error.code}.title`)}
      message={t(`fileImport.errors.${error.code}.message`, {
        maxClasses: SCHEDULE_LIMITS.repeatingSessions,
        maxChanges: SCHEDULE_LIMITS.datedChanges,
      })}
    >
      {error.code === 'noClasses' && <OmissionSummary notices={error.notices} />}
      {errorMessage !== null && <Banner message={errorMessage} />}
      <Button label={t('fileImport.chooseAnother')} isBusy={isBusy} onPress={importAnotherFile} />
    </EmptyState>
  );
}
