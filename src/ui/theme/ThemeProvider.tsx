import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { configureFonts, DefaultTheme, type MD3Theme, PaperProvider } from 'react-native-paper';

import { FontScaleContext } from '@/ui/use-font-scale';

import { type Colors, DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS } from './tokens';
import { ColorsContext } from './use-colors';

/** Extends `DefaultTheme`, because Paper's Babel plugin does not map `MD3DarkTheme`, which bundles all of Paper. */
function createPaperTheme(isDark: boolean, colors: Colors): MD3Theme {
  const { sheet } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.medium, fontWeight: undefined, letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.background,
      surface: sheet,
      surfaceVariant: colors.line,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outlineVariant: colors.line,
      error: colors.danger,
      backdrop: 'rgba(0, 0, 0, 0.5)',
      elevation: { level0: 'transparent', level1: sheet, level2: sheet, level3: sheet, level4: sheet, level5: sheet },
    },
  };
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const { fontScale } = useWindowDimensions();

  return (
    <ColorsContext value={colors}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <FontScaleContext value={fontScale}>
        <PaperProvider theme={createPaperTheme(isDark, colors)}>{children}</PaperProvider>
      </FontScaleContext>
    </ColorsContext>
  );
}
