import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { THEMES } from '@/domain/wallpaper/themes';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';

import type { ConfigEditor } from './use-wallpaper-config';

export function PalettePicker({ editor: { config, commitChanges } }: { editor: ConfigEditor }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={t('wallpaper.palette')} style={styles.row}>
      {THEMES[config.theme].palettes.map((palette, paletteIndex) => {
        const isSelected = paletteIndex === config.paletteIndex;
        const [firstColor, secondColor] = palette.swatchColors;
        return (
          <Pressable
            key={paletteIndex}
            role="radio"
            aria-label={t(`wallpaper.palettes.${palette.name}`)}
            aria-checked={isSelected}
            onPress={() => commitChanges({ paletteIndex })}
            style={({ pressed }) => [
              styles.ring,
              isSelected && { borderColor: colors.accent },
              pressed && styles.pressed,
            ]}
          >
            <View style={[styles.swatch, { backgroundColor: secondColor, borderColor: colors.line }]}>
              <View style={[styles.half, { backgroundColor: firstColor }]} />
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: 'transparent',
  },
  pressed: { opacity: 0.6 },
  swatch: { flex: 1, borderWidth: 1, borderRadius: RADII.pill, overflow: 'hidden', transform: [{ rotate: '-45deg' }] },
  half: { height: '50%' },
});
