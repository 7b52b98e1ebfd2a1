import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';

import { describeRotationWeek } from '@/domain/text/rotation-text';
import type { Timetable } from '@/domain/timetable/app-data';
import { updateWallpaper } from '@/domain/wallpaper/edits';
import { dismissUpdateOffers, findUpdateOffer, type UpdateOffer } from '@/domain/wallpaper/update-offer';
import { useAppNavigation } from '@/navigation/routes';
import { useAppState, useAppStore, useToday } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { useLocalizer } from '@/ui/use-localizer';

/** Offers to update a lock screen that was made from `timetable`. */
export function WallpaperBanner({ timetable }: { timetable: Timetable }): ReactElement | null {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const { applyEdit } = useAppStore();
  const today = useToday();
  const savedWallpapers = useAppState((state) => state.data.wallpaper.savedWallpapers);
  const offer = findUpdateOffer(savedWallpapers, timetable, today);
  if (!offer) return null;

  function openBuilder({ device, rotationIndex }: UpdateOffer): void {
    applyEdit((data) => updateWallpaper(data, { device }));
    navigation.navigate('Wallpaper', rotationIndex === null ? undefined : { rotationIndex });
  }

  const screen = offer.device === 'phone' ? 'phone' : 'tablet';
  const week = describeRotationWeek(timetable.schedule, offer.rotationIndex, localizer) ?? '';
  const messageName = offer.reason === 'changed' && week ? 'changedWeek' : offer.reason;
  return (
    <Banner
      tone="accent"
      icon={screen === 'phone' ? Smartphone : Tablet}
      message={localizer.translate(`wallpaper.offer.${screen}.${messageName}`, { week })}
      action={{ label: localizer.translate('wallpaper.offer.update'), onPress: () => openBuilder(offer) }}
      onDismiss={() => applyEdit((data) => dismissUpdateOffers(data, timetable, today))}
    />
  );
}
