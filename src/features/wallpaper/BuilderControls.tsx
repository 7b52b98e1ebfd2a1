import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WallpaperDevice } from '@/domain/wallpaper/config';
import { ScreenBody, ScreenFooter } from '@/ui/screen/ScreenContent';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { CompactText } from '@/ui/Text';
import { useFontScale } from '@/ui/use-font-scale';

import { DevicePanel } from './DevicePanel';
import { MaterialPanel } from './MaterialPanel';
import { PhotoPanel } from './PhotoPanel';
import { ThemePanel } from './ThemePanel';
import type { ConfigEditor } from './use-wallpaper-config';
import type { ThemeLayouts } from './use-wallpaper-layouts';
import type { WallpaperPhoto } from './use-wallpaper-photo';

const PANEL_NAMES = ['theme', 'material', 'photo', 'device'] as const;

type BuilderControlsProps = PropsWithChildren<{
  /** A sidebar shows every panel at once. Otherwise each panel has a tab. */
  isSidebar: boolean;
  editor: ConfigEditor;
  layouts: ThemeLayouts;
  photo: WallpaperPhoto;
  device: WallpaperDevice;
}>;

/** `children` stay below the panels. */
export function BuilderControls({
  isSidebar,
  editor,
  layouts,
  photo,
  device,
  children,
}: BuilderControlsProps): ReactElement {
  const { t } = useTranslation();
  const isTextEnlarged = useFontScale() > 1;
  const [tab, setTab] = useState<(typeof PANEL_NAMES)[number]>('theme');
  const tabs = PANEL_NAMES.map((value) => ({ value, label: t(`wallpaper.tabs.${value}`) }));
  const panels = {
    theme: <ThemePanel editor={editor} layouts={layouts} photoSource={photo.source} />,
    material: <MaterialPanel editor={editor} />,
    photo: <PhotoPanel photo={photo} />,
    device: <DevicePanel editor={editor} selectedDevice={device} />,
  };

  if (isSidebar) {
    return (
      <View style={styles.sidebar}>
        <ScreenBody>
          {tabs.map(({ value, label }) => (
            <View key={value}>
              <CompactText role="heading" variant="captionBold" color="textSecondary" style={styles.heading}>
                {label}
              </CompactText>
              {panels[value]}
            </View>
          ))}
        </ScreenBody>
        <ScreenFooter>{children}</ScreenFooter>
      </View>
    );
  }
  return (
    <ScreenFooter>
      <SegmentedControl accessibleName={t('wallpaper.controls')} options={tabs} value={tab} onChange={setTab} />
      <View style={[styles.panel, isTextEnlarged && styles.enlargedPanel]}>{panels[tab]}</View>
      {children}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 393, maxWidth: '60%' },
  heading: { marginBottom: 4 },
  // The panels share one height, so that the preview keeps its size when the tab changes.
  panel: { minHeight: 132, justifyContent: 'center' },
  enlargedPanel: { minHeight: 154 },
});
