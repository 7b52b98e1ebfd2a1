import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState, useAppStore } from '@/store/hooks';
import { useShowToast } from '@/ui/toast/ToastProvider';

/** Shows a toast with a retry action each time a background job fails. */
export function useFailureToast(): void {
  const { t } = useTranslation();
  const { clearFailures, syncAll } = useAppStore();
  const showToast = useShowToast();
  const failedJobs = useAppState((state) => state.failedJobs);

  useEffect(() => {
    if (failedJobs.length === 0) return;
    for (const job of failedJobs) {
      showToast({ message: t(`errors.jobs.${job}`), action: { label: t('common.tryAgain'), onPress: syncAll } });
    }
    clearFailures();
  }, [failedJobs, clearFailures, showToast, syncAll, t]);
}
