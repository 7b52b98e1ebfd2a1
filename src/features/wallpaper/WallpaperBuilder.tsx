import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Size } from '@/domain/layout/fit-text';
import type { TimetableDraft } from '@/domain/timetable/app-data';
import { joinText } from '@/domain/text/join-text';
import { useToday } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { ExportBanner, SaveImageButton } from '@/ui/scene/ExportControls';
import { ScenePreview } from '@/ui/scene/ScenePreview';
import { resolvePattern } from '@/domain/schedule/resolve-pattern';
import { useSceneExport } from '@/ui/scene/use-scene-export';
import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';

import { BuilderControls } from './BuilderControls';
import { CardOutline } from './CardOutline';
import { GuideSheet } from './GuideSheet';
import { LockScreenOverlay } from './LockScreenOverlay';
import { WallpaperScene } from './scene/WallpaperScene';
import { useWallpaperConfig } from './use-wallpaper-config';
import { useWallpaperLayouts } from './use-wallpaper-layouts';
import { useWallpaperPhoto } from './use-wallpaper-photo';

const SCREEN_CORNER_RADIUS = 46;

export function WallpaperBuilder({ timetable }: { timetable: TimetableDraft }): ReactElement {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const editor = useWallpaperConfig();
  const page = resolvePattern(timetable.schedule, useToday())[0]!;
  const { target, layouts } = useWallpaperLayouts(timetable, page, editor.config);
  const photo = useWallpaperPhoto(editor, target.pixelSize);
  const { status, captureView, saveScene, clearError } = useSceneExport();
  const [isGuideOpen, setIsGuideOpen] = useState(false);

  const config = { ...editor.config, ...editor.draft };
  const layout = layouts[config.theme];
  const isDraggingEdge = 'cardTopPercent' in editor.draft || 'cardBottomPercent' in editor.draft;
  const isLandscape = frame.width > frame.height;

  function renderScene(viewSize: Size): ReactElement {
    return <WallpaperScene layout={layout} config={config} photoSource={photo.source} viewSize={viewSize} />;
  }

  function renderPreview(viewSize: Size): ReactElement {
    return (
      <>
        {renderScene(viewSize)}
        <LockScreenOverlay target={target} viewWidth={viewSize.width} />
        {isDraggingEdge && <CardOutline target={target} edges={config} cornerRadius={layout.card.rx} />}
      </>
    );
  }

  async function saveWallpaper(): Promise<void> {
    if (photo.isLoading || !(await saveScene({ pixelSize: target.pixelSize, renderScene }))) return;
    setIsGuideOpen(true);
  }

  const controls = (
    <BuilderControls isSidebar={isLandscape} editor={editor} layouts={layouts} photo={photo} device={target.device}>
      <SaveImageButton status={status} onPress={saveWallpaper} />
    </BuilderControls>
  );
  const previewName = t('wallpaper.preview', { theme: t(`wallpaper.themes.${config.theme}`) });

  return (
    <>
      {captureView}
      <Screen header={<ScreenHeader title={t('home.makeLockScreen')} />} footer={!isLandscape && controls}>
        <View style={styles.body}>
          <View style={styles.fill}>
            <ScenePreview
              accessibleName={joinText([previewName, layout.badge?.line.text], ', ')}
              size={target.size}
              cornerRadius={SCREEN_CORNER_RADIUS}
              renderScene={renderPreview}
            >
              <ExportBanner status={status} onDismiss={clearError} />
              {photo.isMissing && (
                <Banner
                  message={t('wallpaper.photo.missing')}
                  action={{ label: t('wallpaper.photo.chooseAgain'), onPress: photo.pickPhoto }}
                  onDismiss={photo.removePhoto}
                />
              )}
            </ScenePreview>
          </View>
          {isLandscape && controls}
        </View>
      </Screen>
      {isGuideOpen && <GuideSheet onClose={() => setIsGuideOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, flexDirection: 'row' },
});
