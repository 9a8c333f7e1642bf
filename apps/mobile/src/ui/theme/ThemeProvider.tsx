import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { preferences } from '@/lib/preferences';
import { useStore } from '@/lib/store';
import { describePage } from '@/platform/page';
import type { IconType } from '../Icon';
import { paperThemes } from './theme';
import { palettes } from './tokens';

// The icons that Paper asks for by name. The app ships no icon font.
const paperIcons: Record<string, IconType> = { check: Check, close: X, 'menu-down': ChevronDown };

const paperSettings = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }): ReactNode => {
    const Glyph = paperIcons[name];
    return Glyph ? <Glyph color={color} size={size} /> : null;
  },
};

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { theme, language } = useStore(preferences);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const { background } = palettes[scheme];
  const navigation = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => {
    void setBackgroundColorAsync(background);
    describePage({ language, scheme });
  }, [background, language, scheme]);

  return (
    <PaperProvider theme={paperThemes[scheme]} settings={paperSettings}>
      <NavigationTheme value={{ ...navigation, colors: { ...navigation.colors, background } }}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <View style={{ flex: 1, backgroundColor: background }}>{children}</View>
      </NavigationTheme>
    </PaperProvider>
  );
}
