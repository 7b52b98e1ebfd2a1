import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resolvePattern } from '@/domain/schedule/resolve-pattern';
import { listPageOccurrences } from '@/domain/wallpaper/pages';
import type { ScreenProps } from '@/navigation/routes';
import { useActiveTimetable, useToday } from '@/store/hooks';
import { EmptyScene } from '@/ui/scene/EmptyScene';
import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';

import { WallpaperBuilder } from './WallpaperBuilder';

export function WallpaperScreen({ navigation, route }: ScreenProps<'Wallpaper'>): ReactElement {
  const { t } = useTranslation();
  const timetable = useActiveTimetable();
  const today = useToday();
  const pages = resolvePattern(timetable.schedule, today);
  if (listPageOccurrences(pages).length > 0)
    return <WallpaperBuilder timetable={timetable} pages={pages} initialIndex={route.params?.rotationIndex} />;

  return (
    <Screen header={<ScreenHeader title={t('home.makeLockScreen')} />}>
      <EmptyScene
        icon={Smartphone}
        message={t('wallpaper.empty')}
        hasClasses={timetable.schedule.sessions.length > 0}
        onAddClass={() => navigation.navigate('ClassEditor')}
      />
    </Screen>
  );
}
