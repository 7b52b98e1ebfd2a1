import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schedule } from '@/domain/schedule/types';
import { isWallpaperOutdated, updateWallpaper } from '@/domain/wallpaper/edits';
import { useAppNavigation } from '@/navigation/routes';
import { useAppState, useAppStore } from '@/store/hooks';
import { Banner } from '@/ui/Banner';

/** Offers to update the lock screen. After a dismissal it is hidden until another wallpaper has been saved. */
export function WallpaperBanner({ schedule }: { schedule: Schedule }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { applyEdit } = useAppStore();
  const lastSaved = useAppState((state) => state.data.wallpaper.lastSaved);
  const isOutdated = useMemo(() => isWallpaperOutdated(lastSaved, schedule), [lastSaved, schedule]);
  if (!isOutdated) return null;

  return (
    <Banner
      tone="accent"
      icon={Smartphone}
      message={t('wallpaper.outdated.message')}
      action={{ label: t('wallpaper.outdated.update'), onPress: () => navigation.navigate('Wallpaper') }}
      onDismiss={() => applyEdit((data) => updateWallpaper(data, { lastSaved: null }))}
    />
  );
}
