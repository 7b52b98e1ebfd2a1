import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CLASS_PALETTE, getBlockTextColor } from '@/domain/layout/color';
import { RADII } from '@/ui/theme/tokens';
import { Touchable } from '@/ui/Touchable';

const COLOR_ROWS = [
  ['coral', 'orange', 'yellow', 'lime', 'green', 'mint'],
  ['blue', 'indigo', 'violet', 'pink', 'sand', 'grey'],
] as const;

type ColorGridProps = { value: string; onChange: (color: string) => void };

export function ColorGrid({ value, onChange }: ColorGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('common.fields.color')} style={styles.grid}>
      {COLOR_ROWS.map((colorNames) => (
        <View key={colorNames[0]} style={styles.row}>
          {colorNames.map((name) => {
            const color = CLASS_PALETTE[name];
            const isSelected = color === value.toUpperCase();
            return (
              <Touchable
                key={name}
                role="radio"
                aria-label={t(`common.colors.${name}`)}
                aria-checked={isSelected}
                onPress={() => onChange(color)}
                style={[styles.swatch, { backgroundColor: color }]}
              >
                {isSelected && <Check color={getBlockTextColor(color)} size={24} strokeWidth={2.5} />}
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 14, paddingBottom: 8 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  swatch: { width: 45, height: 45, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
