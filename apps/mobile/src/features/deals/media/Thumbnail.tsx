import type { Schemas } from '@seedha/api';
import { Image } from 'expo-image';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '@/platform/server';
import { Icon, radius, useColors } from '@/ui';

interface ThumbnailProps {
  kind: Schemas['Media']['kind'];
  previewUrl?: string | null;
}

/** A photo's preview, or else an icon: nothing of a video is fetched until it is played. */
export function Thumbnail({ kind, previewUrl }: ThumbnailProps): ReactNode {
  const { sunken } = useColors();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: sunken }]}>
      <Icon icon={kind === 'video' ? Film : ImageIcon} size={22} tone="muted" />
      {previewUrl ? (
        <Image
          source={serverUrl(previewUrl)}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 48,
    height: 48,
    borderRadius: radius.sm,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
