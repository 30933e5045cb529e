import type { Theme as NavigationTheme } from '@react-navigation/native';
import { DefaultTheme, type MD3Theme, useTheme } from 'react-native-paper';

import { darkColors, lightColors, type Palette } from './colors';
import { fontFamilies, typography } from './typography';

type AppTheme = MD3Theme & { colors: Palette };

export function createAppTheme(isDark: boolean): AppTheme {
  const palette = isDark ? darkColors : lightColors;
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: {
      ...typography,
      default: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
    },
    colors: {
      ...palette,
      onBackground: palette.onSurface,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      surfaceDisabled: palette.surfaceVariant,
      onSurfaceDisabled: palette.textMuted,
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: palette.surfaceRaised,
        level3: palette.surfaceRaised,
        level4: palette.surfaceRaised,
        level5: palette.surfaceRaised,
      },
    },
  };
}

export function createNavigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.tertiary,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: '400' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: '400' },
      bold: { fontFamily: fontFamilies.bold, fontWeight: '400' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: '400' },
    },
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
