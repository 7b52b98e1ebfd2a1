import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { WallpaperPlan } from '@/domain/wallpaper/wallpaper-plan';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { ScreenBody, ScreenFooter } from '@/ui/screen/ScreenContent';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { CompactText } from '@/ui/Text';
import { useCompactFontScale } from '@/ui/use-font-scale';

import { DevicePanel } from './DevicePanel';
import { LayoutPanel } from './LayoutPanel';
import { MaterialPanel } from './MaterialPanel';
import { PalettePicker } from './PalettePicker';
import { PhotoPanel } from './PhotoPanel';
import { ThemePanel } from './ThemePanel';
import type { ConfigEditor } from './use-wallpaper-config';
import type { WallpaperPhoto } from './use-wallpaper-photo';

const PANEL_NAMES = ['theme', 'material', 'photo', 'layout', 'device'] as const;
/** On a narrower screen, at the default text size, the tab names would break. The tabs then scroll. */
const MIN_SEGMENTS_WIDTH = 300;

type BuilderControlsProps = PropsWithChildren<{
  /** A sidebar shows every panel at once. Otherwise each panel has a tab. */
  isSidebar: boolean;
  isLocked: boolean;
  editor: ConfigEditor;
  plan: WallpaperPlan;
  photo: WallpaperPhoto;
  onChooseWeek: (rotationIndex: number | null) => void;
}>;

/** `children` stay below the panels. */
export function BuilderControls({
  isSidebar,
  isLocked,
  editor,
  plan,
  photo,
  onChooseWeek,
  children,
}: BuilderControlsProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = useCompactFontScale();
  const fitsSegments = useSafeAreaFrame().width >= MIN_SEGMENTS_WIDTH * fontScale;
  const [tab, setTab] = useState<(typeof PANEL_NAMES)[number]>('theme');
  const tabs = PANEL_NAMES.map((value) => ({ value, label: t(`wallpaper.tabs.${value}`) }));
  const panels = {
    theme: (
      <View style={styles.stack}>
        <ThemePanel editor={editor} photoSource={photo.source} />
        <PalettePicker editor={editor} />
      </View>
    ),
    material: <MaterialPanel editor={editor} />,
    // The palette decides between light and dark glass, so it stays at hand beside a photo.
    photo: (
      <View style={styles.stack}>
        <PhotoPanel photo={photo} />
        {photo.source !== null && !isSidebar && <PalettePicker editor={editor} />}
      </View>
    ),
    layout: <LayoutPanel editor={editor} plan={plan} onChooseWeek={onChooseWeek} />,
    device: <DevicePanel editor={editor} plan={plan} />,
  };

  if (isSidebar) {
    return (
      <View style={styles.sidebar}>
        <ScreenBody>
          {tabs.map(({ value, label }) => (
            <View key={value} aria-hidden={isLocked} collapsable={false} style={isLocked && styles.locked}>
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
      {fitsSegments ? (
        <SegmentedControl accessibleName={t('wallpaper.controls')} options={tabs} value={tab} onChange={setTab} />
      ) : (
        <ChipGroup layout="scroll">
          {tabs.map(({ value, label }) => (
            <Chip key={value} label={label} isSelected={value === tab} onPress={() => setTab(value)} />
          ))}
        </ChipGroup>
      )}
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.panel, fontScale > 1 && styles.enlargedPanel, isLocked && styles.locked]}
      >
        {panels[tab]}
      </View>
      {children}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 393, maxWidth: '60%' },
  heading: { marginBottom: 4 },
  // The panels share one height, so that the preview keeps its size when the tab changes.
  panel: { minHeight: 152, justifyContent: 'center' },
  enlargedPanel: { minHeight: 176 },
  stack: { gap: 6 },
  locked: { opacity: 0.4, pointerEvents: 'none' },
});
