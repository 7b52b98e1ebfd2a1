import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/routes';
import { useActiveTimetable } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';

import { WallpaperBuilder } from './WallpaperBuilder';

export function WallpaperScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const timetable = useActiveTimetable();
  if (timetable.schedule.sessions.length > 0) return <WallpaperBuilder timetable={timetable} />;

  return (
    <Screen header={<ScreenHeader title={t('home.makeLockScreen')} />}>
      <EmptyState icon={Smartphone} title={t('common.noClassesYet')} message={t('wallpaper.empty')}>
        <Button label={t('common.addClass')} onPress={() => navigation.navigate('ClassEditor')} />
      </EmptyState>
    </Screen>
  );
}
