import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { applyTheme, getThemeSettings, THEME_NAMES } from '@/domain/wallpaper/config';
import { CompactText } from '@/ui/Text';
import { useColors } from '@/ui/theme/use-colors';

import { ThemeThumbnail } from './ThemeThumbnail';
import type { ConfigEditor } from './use-wallpaper-config';

type ThemePanelProps = { editor: ConfigEditor; photoSource: string | null };

export function ThemePanel({ editor, photoSource }: ThemePanelProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { config, commitChanges } = editor;
  return (
    <View role="radiogroup" aria-label={t('wallpaper.tabs.theme')} style={styles.row}>
      {THEME_NAMES.map((theme) => {
        const isSelected = theme === config.theme;
        const { paletteIndex, material } = getThemeSettings(config, theme);
        return (
          <Pressable
            key={theme}
            role="radio"
            aria-label={t(`wallpaper.themes.${theme}`)}
            aria-checked={isSelected}
            onPress={() => commitChanges(applyTheme(config, theme))}
            style={({ pressed }) => [styles.option, pressed && styles.pressed]}
          >
            <View style={[styles.ring, isSelected && { borderColor: colors.accent }]}>
              <ThemeThumbnail theme={theme} paletteIndex={paletteIndex} material={material} photoSource={photoSource} />
            </View>
            <CompactText
              variant={isSelected ? 'captionBold' : 'caption'}
              color={isSelected ? 'accent' : 'textSecondary'}
              align="center"
            >
              {t(`wallpaper.themes.${theme}`)}
            </CompactText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2, marginHorizontal: -4 },
  option: { flex: 1, gap: 2 },
  pressed: { opacity: 0.6 },
  ring: { padding: 2, borderWidth: 2, borderRadius: 15, borderColor: 'transparent' },
});
