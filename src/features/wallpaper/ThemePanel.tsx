import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { applyTheme, THEME_NAMES } from '@/domain/wallpaper/config';
import { CompactText } from '@/ui/Text';
import { useColors } from '@/ui/theme/use-colors';

import { ThemeThumbnail } from './ThemeThumbnail';
import type { ConfigEditor } from './use-wallpaper-config';
import type { ThemeLayouts } from './use-wallpaper-layouts';

type ThemePanelProps = { editor: ConfigEditor; layouts: ThemeLayouts; photoSource: string | null };

export function ThemePanel({ editor: { config, commitChanges }, layouts, photoSource }: ThemePanelProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={t('wallpaper.tabs.theme')} style={styles.row}>
      {THEME_NAMES.map((theme) => {
        const isSelected = theme === config.theme;
        const themeConfig = applyTheme(config, theme);
        return (
          <Pressable
            key={theme}
            role="radio"
            aria-label={t(`wallpaper.themes.${theme}`)}
            aria-checked={isSelected}
            onPress={() => commitChanges(themeConfig)}
            style={({ pressed }) => [styles.option, pressed && styles.pressed]}
          >
            <View style={[styles.ring, isSelected && { borderColor: colors.accent }]}>
              <ThemeThumbnail layout={layouts[theme]} config={themeConfig} photoSource={photoSource} />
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
