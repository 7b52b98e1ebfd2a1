import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Images from 'lucide-react-native/icons/images';
import Palette from 'lucide-react-native/icons/palette';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/platform/adapters-context';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { IconBadge } from '@/ui/IconBadge';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useAnnouncement } from '@/ui/use-announcement';
import { useIsLargeText } from '@/ui/use-font-scale';

const STEPS = ['first', 'second', 'third'] as const;
const STEP_ICONS = {
  ios: { first: Images, second: Share, third: Smartphone },
  galaxy: { first: Images, second: EllipsisVertical, third: Smartphone },
  pixel: { first: Palette, second: Images, third: Smartphone },
};
const ANDROID_GUIDES = ['galaxy', 'pixel'] as const;

/** The steps that put a saved image on the lock screen, which an app cannot do by itself. */
export function GuideSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const sheetRef = useRef<SheetRef>(null);
  const isIos = useAdapters().deviceInfo.platform === 'ios';
  const [guide, setGuide] = useState<keyof typeof STEP_ICONS>(isIos ? 'ios' : 'galaxy');
  const title = t('shareImage.saved');
  useAnnouncement(title);

  const header = (
    <View style={styles.header}>
      {!isLargeText && <IconBadge icon={Check} size={52} />}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text variant="label" color="textSecondary" align="center">
        {t('wallpaper.guide.intro')}
      </Text>
    </View>
  );
  const footer = <Button label={t('common.done')} onPress={() => sheetRef.current?.close()} />;

  return (
    <Sheet ref={sheetRef} title={title} header={header} footer={footer} onClose={onClose}>
      {!isIos && (
        <SegmentedControl
          accessibleName={t('wallpaper.guide.brand')}
          options={ANDROID_GUIDES.map((value) => ({ value, label: t(`wallpaper.guide.${value}.name`) }))}
          value={guide}
          onChange={setGuide}
        />
      )}
      {STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          {!isLargeText && (
            <View style={[styles.illustration, { backgroundColor: colors.accentSurface }]}>
              <Icon icon={STEP_ICONS[guide][step]} color="accent" size={24} />
            </View>
          )}
          <View style={styles.stepText}>
            <Text variant="bodyBold">{`${index + 1}. ${t(`wallpaper.guide.${guide}.${step}.title`)}`}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`wallpaper.guide.${guide}.${step}.hint`)}
            </Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 6, paddingVertical: 8 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 5 },
  illustration: { width: 50, height: 50, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.card },
  stepText: { flex: 1 },
});
