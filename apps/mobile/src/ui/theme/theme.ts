import { Platform } from 'react-native';
import { configureFonts, useTheme, type MD3Theme } from 'react-native-paper';
import { inverseOf, palettes, type Colors, type Scheme } from './tokens';

export const fontFamily = Platform.select({
  web: 'system-ui, -apple-system, "Segoe UI", Roboto, "Noto Sans", "Noto Sans Devanagari", sans-serif',
  ios: 'System',
  default: 'sans-serif',
});

type PaperTheme = Pick<MD3Theme, 'dark' | 'fonts' | 'colors'>;

// Built from nothing: importing Paper's own themes would bring the whole library into the bundle.
function toPaperTheme(scheme: Scheme): PaperTheme {
  const colors = palettes[scheme];
  const inverse = inverseOf(scheme);
  const { surface } = colors;
  return {
    dark: scheme === 'dark',
    // Tracking breaks the line that joins Devanagari letters.
    fonts: configureFonts({ config: { fontFamily, letterSpacing: 0 } }),
    colors: {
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
      onSecondary: surface,
      onTertiary: surface,
      onError: surface,
      surfaceDisabled: colors.sunken,
      onSurfaceDisabled: colors.outline,
      inverseSurface: inverse.surface,
      inverseOnSurface: inverse.ink,
      inversePrimary: inverse.primary,
      shadow: colors.scrim,
      scrim: colors.scrim,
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

export const paperThemes: Record<Scheme, PaperTheme> = {
  light: toPaperTheme('light'),
  dark: toPaperTheme('dark'),
};

export function useScheme(): Scheme {
  return useTheme().dark ? 'dark' : 'light';
}

export function useColors(): Colors {
  return palettes[useScheme()];
}
