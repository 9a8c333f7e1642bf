import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { decorativeText } from '@/platform/page';
import { serverUrl } from '@/platform/server';
import { Text } from './Text';
import { hueOf, useHue } from './theme';

interface AvatarProps {
  name: string;
  url?: string | null;
  size?: number;
  /** People are round; brands are square. */
  kind?: 'person' | 'brand';
}

function initialsOf(name: string): string {
  const letters = name.match(/(?<=^|\s)\p{L}/gu) ?? [];
  // Two Devanagari letters would read as a word.
  const count = /^[a-z]/i.test(letters[0] ?? '') ? 2 : 1;
  return letters.slice(0, count).join('').toUpperCase();
}

export function Avatar({ name, url, size = 40, kind = 'person' }: AvatarProps): ReactNode {
  const { ink, fill } = useHue(hueOf(name));
  const [failedUrl, setFailedUrl] = useState<string>();
  const borderRadius = kind === 'person' ? size / 2 : size / 4;
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, borderRadius, backgroundColor: fill }]}
    >
      {url && url !== failedUrl ? (
        <Image
          source={serverUrl(url)}
          recyclingKey={url}
          accessibilityLabel={name}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUrl(url)}
        />
      ) : (
        <Text
          variant="strong"
          allowFontScaling={false}
          style={{ color: ink, fontSize: size * 0.38, lineHeight: size * 0.7 }}
          {...decorativeText(initialsOf(name))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
