import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { WallpaperDevice } from '@/domain/wallpaper/config';
import { Icon } from '@/ui/Icon';
import { CompactText } from '@/ui/Text';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { Touchable } from '@/ui/Touchable';
import { useFontScale } from '@/ui/use-font-scale';

const DEVICE_ICONS = { phone: Smartphone, tabletPortrait: RectangleVertical, tabletLandscape: RectangleHorizontal };

type DeviceOptionProps = { device: WallpaperDevice; isSelected: boolean; onPress: () => void };

/** A tile with two lines, because three chips with these names do not fit a phone. */
export function DeviceOption({ device, isSelected, onPress }: DeviceOptionProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isTextEnlarged = useFontScale() > 1;
  const label = t(`wallpaper.device.${device}`);
  const contentColor = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={label.replace('\n', ' ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: isSelected ? colors.accent : colors.surface }]}
    >
      {!isTextEnlarged && <Icon icon={DEVICE_ICONS[device]} color={contentColor} size={18} />}
      <CompactText variant="captionBold" color={contentColor} align={isTextEnlarged ? 'center' : undefined}>
        {label}
      </CompactText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 4,
    borderRadius: RADII.button,
  },
});
