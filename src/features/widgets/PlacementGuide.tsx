import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/platform/adapters-context';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { CompactText, Text } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useIsLargeText } from '@/ui/use-font-scale';

import { SCENE_SIZE } from './previews/appearance';
import { IosLockScene } from './previews/IosLockScene';
import type { PreviewProps } from './previews/preview-props';
import { AndroidLockScene, HomeScene, StandByScene } from './previews/Scenes';
import { ScaledPreview } from './ScaledPreview';

const GUIDES = [
  { key: 'iosHome', platform: 'ios', placement: 'home', Scene: HomeScene },
  { key: 'iosLock', platform: 'ios', placement: 'lock', Scene: IosLockScene },
  { key: 'iosStandBy', platform: 'ios', placement: 'standBy', Scene: StandByScene },
  { key: 'androidHome', platform: 'android', placement: 'home', Scene: HomeScene },
  { key: 'androidLock', platform: 'android', placement: 'lock', Scene: AndroidLockScene },
] as const;

const STEP_KEYS = ['step1', 'step2', 'step3'] as const;

/** The steps for each widget placement that this device supports, below a preview of the result. */
export function PlacementGuide({ preview }: Partial<PreviewProps>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { deviceInfo } = useAdapters();
  const [guideIndex, setGuideIndex] = useState(0);
  // An iPad has no StandBy.
  const guides = GUIDES.filter(
    ({ platform, placement }) =>
      platform === deviceInfo.platform && !(placement === 'standBy' && deviceInfo.isTablet()),
  );
  const { key, Scene } = guides[guideIndex] ?? guides[0]!;
  const options = guides.map(({ placement }, value) => ({ value, label: t(`widgetHelp.placements.${placement}`) }));

  return (
    <>
      {isLargeText ? (
        <ChipGroup label={t('widgetHelp.placementSelector')} layout="wrap">
          {options.map(({ value, label }) => (
            <Chip key={value} label={label} isSelected={value === guideIndex} onPress={() => setGuideIndex(value)} />
          ))}
        </ChipGroup>
      ) : (
        <SegmentedControl
          accessibleName={t('widgetHelp.placementSelector')}
          options={options}
          value={guideIndex}
          onChange={setGuideIndex}
        />
      )}
      <ScaledPreview size={SCENE_SIZE} accessibleName={preview?.spokenText ?? t('widgetHelp.previewLabel')}>
        {preview && <Scene preview={preview} />}
      </ScaledPreview>
      <View style={styles.steps}>
        {STEP_KEYS.map((stepKey, index) => (
          <View key={stepKey} accessible style={styles.step}>
            <View style={[styles.number, { backgroundColor: colors.accentSurface }]}>
              <CompactText variant="captionBold" color="accent">
                {index + 1}
              </CompactText>
            </View>
            <Text style={styles.stepText}>{t(`widgetHelp.guides.${key}.${stepKey}`)}</Text>
          </View>
        ))}
        <Text variant="caption" color="textSecondary">
          {t(`widgetHelp.guides.${key}.note`)}
        </Text>
      </View>
      <View style={[styles.tip, { backgroundColor: colors.surface }]}>
        <Text role="heading" variant="labelBold">
          {t('widgetHelp.choose.title')}
        </Text>
        <Text variant="label" color="textSecondary">
          {t(`widgetHelp.choose.${deviceInfo.platform}`)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 12, marginVertical: 6 },
  step: { flexDirection: 'row', gap: 12 },
  number: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  stepText: { flex: 1, marginTop: 2 },
  tip: { gap: 4, padding: 14, borderRadius: RADII.card },
});
