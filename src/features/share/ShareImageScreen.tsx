import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinText } from '@/domain/text/join-text';
import { layOutImage } from '@/domain/wallpaper/image-layout';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveTimetable, useToday } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ExportBanner, SaveImageButton } from '@/ui/scene/ExportControls';
import { ScenePreview } from '@/ui/scene/ScenePreview';
import { TimetableImage } from '@/ui/scene/TimetableImage';
import { resolvePattern } from '@/domain/schedule/resolve-pattern';
import { useSceneExport } from '@/ui/scene/use-scene-export';
import { Screen } from '@/ui/screen/Screen';
import { ScreenFooter } from '@/ui/screen/ScreenContent';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useLocalizer } from '@/ui/use-localizer';

const FILE_NAME = 'timetable.png';
const PREVIEW_CORNER_RADIUS = 20;

export function ShareImageScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const localizer = useLocalizer();
  const showToast = useShowToast();
  const timetable = useActiveTimetable();
  const { schedule } = timetable;
  const today = useToday();
  const { status, captureView, saveScene, shareScene, clearError } = useSceneExport();
  const layout = layOutImage(timetable, resolvePattern(schedule, today)[0]!, localizer);
  const scene = { pixelSize: layout.pixelSize, renderScene: () => <TimetableImage layout={layout} /> };
  const header = <ScreenHeader title={t('shareImage.title')} />;

  async function saveImage(): Promise<void> {
    if (await saveScene(scene)) showToast({ message: t('shareImage.saved') });
  }

  if (schedule.sessions.length === 0)
    return (
      <Screen header={header}>
        <EmptyState icon={ImageIcon} title={t('common.noClassesYet')} message={t('shareImage.empty')}>
          <Button label={t('common.addClass')} onPress={() => navigation.navigate('ClassEditor')} />
        </EmptyState>
      </Screen>
    );

  const footer = (
    <ScreenFooter>
      <SaveImageButton status={status} onPress={saveImage} />
      <Button
        label={t('shareImage.share')}
        variant="secondary"
        isBusy={status === 'sharing'}
        onPress={() => shareScene(scene, FILE_NAME)}
      />
    </ScreenFooter>
  );
  return (
    <>
      {captureView}
      <Screen header={header} footer={footer}>
        <ScenePreview
          accessibleName={joinText([t('shareImage.preview'), timetable.name, layout.badge?.line.text], ', ')}
          size={layout.size}
          cornerRadius={PREVIEW_CORNER_RADIUS}
          renderScene={scene.renderScene}
        >
          <ExportBanner status={status} onDismiss={clearError} />
        </ScenePreview>
      </Screen>
    </>
  );
}
