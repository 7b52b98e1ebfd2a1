import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { resolvePattern } from '@/domain/schedule/resolve-pattern';
import { joinText } from '@/domain/text/join-text';
import { describeRotationWeek } from '@/domain/text/rotation-text';
import { layOutImage } from '@/domain/wallpaper/image-layout';
import { listPageOccurrences, selectPages } from '@/domain/wallpaper/pages';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveTimetable, useToday } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { EmptyScene } from '@/ui/scene/EmptyScene';
import { ExportBanner, SaveImageButton } from '@/ui/scene/ExportControls';
import { ScenePreview } from '@/ui/scene/ScenePreview';
import { TimetableImage } from '@/ui/scene/TimetableImage';
import { useSceneExport } from '@/ui/scene/use-scene-export';
import { Screen } from '@/ui/screen/Screen';
import { ScreenFooter } from '@/ui/screen/ScreenContent';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useLocalizer } from '@/ui/use-localizer';
import { WeekSelector } from '@/ui/WeekSelector';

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
  const [rotationIndex, setRotationIndex] = useState<number | null>(null);
  const pages = resolvePattern(schedule, today);
  const layout = layOutImage(timetable, selectPages(pages, rotationIndex), localizer);
  const weekName = describeRotationWeek(schedule, rotationIndex, localizer);
  const scene = { pixelSize: layout.pixelSize, renderScene: () => <TimetableImage layout={layout} /> };
  const header = <ScreenHeader title={t('shareImage.title')} />;

  async function saveImage(): Promise<void> {
    if (await saveScene(scene)) showToast({ message: t('shareImage.saved') });
  }

  if (listPageOccurrences(pages).length === 0)
    return (
      <Screen header={header}>
        <EmptyScene
          icon={ImageIcon}
          message={t('shareImage.empty')}
          hasClasses={schedule.sessions.length > 0}
          onAddClass={() => navigation.navigate('ClassEditor')}
        />
      </Screen>
    );

  const footer = (
    <ScreenFooter>
      {pages.length > 1 && (
        <WeekSelector
          schedule={schedule}
          accessibleName={t('shareImage.week')}
          value={rotationIndex}
          onChange={setRotationIndex}
          everyWeekLabel={t('shareImage.allWeeks')}
        />
      )}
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
          accessibleName={joinText([t('shareImage.preview'), timetable.name, weekName], ', ')}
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
