import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/platform/adapters-context';

import { useShowToast } from './toast/ToastProvider';

/** Returns a function that opens the app's page in the system settings, and shows a toast if that fails. */
export function useOpenAppSettings(): () => void {
  const { t } = useTranslation();
  const { deviceInfo } = useAdapters();
  const showToast = useShowToast();
  return () => void deviceInfo.openAppSettings().catch(() => showToast({ message: t('errors.openSettings') }));
}
