import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { languageNames, useLanguage } from '@/i18n';
import { setPreferences } from '@/lib/preferences';
import { Icon, radius, space, Text, Touchable, touchTarget } from '@/ui';

/** Offers the other language in its own script, for someone who cannot read this one. */
export function LanguageToggle({ color }: { color: string }): ReactNode {
  const other = useLanguage() === 'en' ? 'hi' : 'en';
  return (
    <Touchable onPress={() => setPreferences({ language: other })} style={styles.toggle}>
      <Icon icon={Languages} color={color} />
      <Text variant="strong" style={{ color }}>
        {languageNames[other]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    marginRight: -space.md,
    borderRadius: radius.md,
  },
});
