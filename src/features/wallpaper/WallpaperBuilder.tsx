import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Size } from '@/domain/layout/fit-text';
import type { PatternPage } from '@/domain/schedule/types';
import type { Timetable } from '@/domain/timetable/app-data';
import { getPalette } from '@/domain/wallpaper/themes';
import { recordSavedWallpaper } from '@/domain/wallpaper/update-offer';
import { describePicture } from '@/domain/wallpaper/wallpaper-plan';
import { useAppStore, useToday } from '@/store/hooks';
import { ExportBanner, SaveImageButton } from '@/ui/scene/ExportControls';
import { useSceneExport } from '@/ui/scene/use-scene-export';
import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';

import { BuilderControls } from './BuilderControls';
import { BuilderNotices } from './BuilderNotices';
import { BuilderPreview } from './BuilderPreview';
import { GuideSheet } from './GuideSheet';
import { WallpaperScene } from './scene/WallpaperScene';
import { useWallpaperConfig } from './use-wallpaper-config';
import { useWallpaperPhoto } from './use-wallpaper-photo';
import { useWallpaperPlan } from './use-wallpaper-plan';

/** `initialIndex` is the single week to start with. */
type WallpaperBuilderProps = { timetable: Timetable; pages: PatternPage[]; initialIndex?: number };

export function WallpaperBuilder({ timetable, pages, initialIndex }: WallpaperBuilderProps): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useAppStore();
  const today = useToday();
  const frame = useSafeAreaFrame();
  const { status, captureView, saveScene, clearError } = useSceneExport();
  const { editor, draft } = useWallpaperConfig(status === 'saving');
  const [chosenIndex, setChosenIndex] = useState<number | null | undefined>(initialIndex);
  const plan = useWallpaperPlan(timetable, pages, chosenIndex, editor.config);
  const { pixelSize } = plan.input.target;
  const photo = useWallpaperPhoto(editor, pixelSize);
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const isLandscape = frame.width > frame.height;

  function renderScene(viewSize: Size): ReactElement {
    return (
      <WallpaperScene layout={plan.layout} config={editor.config} photoSource={photo.source} viewSize={viewSize} />
    );
  }

  async function saveWallpaper(): Promise<void> {
    if (photo.isLoading || !(await saveScene({ pixelSize, renderScene }))) return;
    const picture = describePicture(plan, getPalette(editor.config.theme, editor.config.paletteIndex));
    applyEdit((data) => recordSavedWallpaper(data, timetable, picture, today));
    setIsGuideOpen(true);
  }

  const controls = (
    <BuilderControls
      isSidebar={isLandscape}
      isLocked={status === 'saving'}
      editor={editor}
      plan={plan}
      photo={photo}
      onChooseWeek={setChosenIndex}
    >
      <SaveImageButton status={status} onPress={saveWallpaper} />
    </BuilderControls>
  );

  return (
    <>
      {captureView}
      <Screen header={<ScreenHeader title={t('home.makeLockScreen')} />} footer={!isLandscape && controls}>
        <View style={styles.body}>
          <BuilderPreview plan={plan} config={editor.config} draft={draft} photoSource={photo.source}>
            <ExportBanner status={status} onDismiss={clearError} />
            <BuilderNotices plan={plan} photo={photo} />
          </BuilderPreview>
          {isLandscape && controls}
        </View>
      </Screen>
      {isGuideOpen && <GuideSheet onClose={() => setIsGuideOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
});
