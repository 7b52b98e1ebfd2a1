import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WallpaperDevice } from '@/domain/wallpaper/config';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { DevicePanel } from './DevicePanel';
import { MaterialPanel } from './MaterialPanel';
import { PhotoPanel } from './PhotoPanel';
import { ThemePanel } from './ThemePanel';
import type { ConfigEditor } from './use-wallpaper-config';
import type { ThemeLayouts } from './use-wallpaper-layouts';
import type { WallpaperPhoto } from './use-wallpaper-photo';

const TABS = ['theme', 'material', 'photo', 'device'] as const;

type BuilderControlsProps = {
  editor: ConfigEditor;
  layouts: ThemeLayouts;
  photo: WallpaperPhoto;
  device: WallpaperDevice;
};

export function BuilderControls({ editor, layouts, photo, device }: BuilderControlsProps): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('theme');
  const options = TABS.map((value) => ({ value, label: t(`wallpaper.tabs.${value}`) }));
  return (
    <View>
      <SegmentedControl accessibleName={t('wallpaper.controls')} options={options} value={tab} onChange={setTab} />
      <View style={styles.panel}>
        {tab === 'theme' && <ThemePanel editor={editor} layouts={layouts} photoSource={photo.source} />}
        {tab === 'material' && <MaterialPanel editor={editor} />}
        {tab === 'photo' && <PhotoPanel photo={photo} />}
        {tab === 'device' && <DevicePanel editor={editor} selectedDevice={device} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The panels share one height, so that the preview keeps its size when the tab changes.
  panel: { minHeight: 132, justifyContent: 'center', marginTop: 8 },
});
