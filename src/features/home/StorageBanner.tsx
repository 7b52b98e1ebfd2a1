import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/routes';
import { useAppState, useAppStore } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { useShowToast } from '@/ui/toast/ToastProvider';

/** Shows the most urgent of a failed write, a failed read and a recovery that the user has not dealt with. */
export function StorageBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { state, loadState, syncAll, finishRecovery } = useAppStore();
  const isUnreadable = useAppState(({ loadStatus }) => loadStatus === 'unreadable');
  const hasUnsavedData = useAppState((current) => current.hasUnsavedData);
  const hasPendingRecovery = useAppState((current) => current.hasPendingRecovery);

  async function retryRead(): Promise<void> {
    await loadState();
    if (state.getState().loadStatus === 'unreadable') showToast({ message: t('storage.stillUnreadable') });
  }

  if (hasUnsavedData) {
    const message = t(isUnreadable ? 'storage.unreadableAndUnsaved' : 'storage.unsaved');
    return <Banner message={message} action={{ label: t('common.tryAgain'), onPress: syncAll }} />;
  }
  return (
    <>
      {isUnreadable && (
        <Banner message={t('home.unreadableStorage')} action={{ label: t('common.tryAgain'), onPress: retryRead }} />
      )}
      {hasPendingRecovery && (
        <Banner
          tone="accent"
          icon={LifeBuoy}
          message={t(isUnreadable ? 'storage.recoverable' : 'storage.recoveryCopy')}
          action={{
            label: t('storage.recover'),
            onPress: () => navigation.navigate('Backup', { opensRecovery: true }),
          }}
          onDismiss={isUnreadable ? undefined : finishRecovery}
        />
      )}
    </>
  );
}
