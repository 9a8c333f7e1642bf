import { Platform } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';
import { palettes, type Colors, type Scheme } from './tokens';

export const fontFamily = Platform.select({
  web: 'system-ui, -apple-system, "Segoe UI", Roboto, "Noto Sans", "Noto Sans Devanagari", sans-serif',
  ios: 'System',
  default: 'sans-serif',
});

function toPaperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  const { surface } = colors;
  return {
    ...base,
    // Tracking breaks the line that joins Devanagari letters.
    fonts: configureFonts({ config: { fontFamily, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primarySoft,
      onPrimaryContainer: colors.primary,
      secondary: colors.muted,
      secondaryContainer: colors.primarySoft,
      onSecondaryContainer: colors.primary,
      tertiary: colors.money,
      tertiaryContainer: colors.moneySoft,
      onTertiaryContainer: colors.money,
      error: colors.danger,
      errorContainer: colors.dangerSoft,
      onErrorContainer: colors.danger,
      background: colors.background,
      onBackground: colors.ink,
      surface,
      onSurface: colors.ink,
      surfaceVariant: colors.sunken,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const paperThemes: Record<Scheme, MD3Theme> = {
  light: toPaperTheme(MD3LightTheme, palettes.light),
  dark: toPaperTheme(MD3DarkTheme, palettes.dark),
};

export function useScheme(): Scheme {
  return useTheme().dark ? 'dark' : 'light';
}

export function useColors(): Colors {
  return palettes[useScheme()];
}
