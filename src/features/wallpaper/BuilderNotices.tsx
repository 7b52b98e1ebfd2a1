import Crop from 'lucide-react-native/icons/crop';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WallpaperPlan } from '@/domain/wallpaper/wallpaper-plan';
import { Banner } from '@/ui/Banner';

import type { WallpaperPhoto } from './use-wallpaper-photo';

/** What the user should know before saving. */
export function BuilderNotices({ plan, photo }: { plan: WallpaperPlan; photo: WallpaperPhoto }): ReactElement {
  const { t } = useTranslation();
  const [isHintDismissed, setIsHintDismissed] = useState(false);
  const { unnamedCount, classes } = plan.layout.timetable;
  const lacksLocations =
    unnamedCount === 0 && plan.input.pages.length > 1 && classes.some(({ lacksLocation }) => lacksLocation);
  return (
    <>
      {unnamedCount > 0 && <Banner message={t('wallpaper.layout.unnamed', { count: unnamedCount })} />}
      {lacksLocations && !isHintDismissed && (
        <Banner
          tone="accent"
          icon={Info}
          message={t('wallpaper.layout.noLocations')}
          onDismiss={() => setIsHintDismissed(true)}
        />
      )}
      {photo.isMissing && (
        <Banner
          message={t('wallpaper.photo.missing')}
          action={{ label: t('wallpaper.photo.chooseAgain'), onPress: photo.pickPhoto }}
          onDismiss={photo.removePhoto}
        />
      )}
      {photo.needsRecrop && (
        <Banner
          tone="accent"
          icon={Crop}
          message={t('wallpaper.photo.otherShape')}
          action={{ label: t('wallpaper.photo.cropAgain'), onPress: photo.recropPhoto }}
        />
      )}
    </>
  );
}
