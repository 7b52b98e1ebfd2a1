import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { useOpenAppSettings } from '@/ui/use-open-app-settings';

import type { ExportStatus } from './use-scene-export';

type ExportBannerProps = { status: ExportStatus; onDismiss: () => void };

/** Says why the last export failed. */
export function ExportBanner({ status, onDismiss }: ExportBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const openAppSettings = useOpenAppSettings();

  function handleSettingsPress(): void {
    onDismiss();
    openAppSettings();
  }

  if (status !== 'denied' && status !== 'saveFailed' && status !== 'shareFailed') return null;
  const action = status === 'denied' ? { label: t('common.openSettings'), onPress: handleSettingsPress } : undefined;
  return <Banner message={t(`shareImage.errors.${status}`)} action={action} onDismiss={onDismiss} />;
}

export function SaveImageButton({ status, onPress }: { status: ExportStatus; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isSaving = status === 'saving';
  return <Button label={t(isSaving ? 'shareImage.saving' : 'shareImage.save')} isBusy={isSaving} onPress={onPress} />;
}
