import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState, useAppStore } from '@/store/hooks';
import { Banner } from '@/ui/Banner';

export function StorageBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { loadState } = useAppStore();
  const isUnreadable = useAppState((state) => state.loadStatus === 'unreadable');
  if (!isUnreadable) return null;
  return <Banner message={t('home.unreadableStorage')} action={{ label: t('common.tryAgain'), onPress: loadState }} />;
}
