import type { Schemas } from '@seedha/api';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { serverUrl } from '@/platform/server';
import { FullPhoto, Icon, radius, space, Text, Touchable, useColors } from '@/ui';

/** Its shape is known before it loads, so the thread holds still. Extreme ones are cropped. */
function aspectRatioOf({ width, height }: Schemas['Media']): number {
  return Math.min(Math.max(width && height ? width / height : 1, 0.75), 2);
}

export function MessagePhoto({ image }: { image: Schemas['Media'] }): ReactNode {
  const { t } = useTranslation('chat');
  const { sunken } = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const [failedUrl, setFailedUrl] = useState<string>();
  const url = image.previewUrl ?? image.url;
  const frame = [styles.frame, { aspectRatio: aspectRatioOf(image), backgroundColor: sunken }];
  if (url === failedUrl) {
    return (
      <Touchable onPress={() => setFailedUrl(undefined)} style={[frame, styles.failed]}>
        <Icon icon={ImageOff} size={28} tone="muted" />
        <Text variant="small" tone="muted" align="center">
          {t('history.photoFailed')}
        </Text>
      </Touchable>
    );
  }
  return (
    <>
      <Touchable aria-label={t('history.openPhoto')} onPress={() => setIsOpen(true)} style={frame}>
        <Image
          source={{ uri: serverUrl(url), cacheKey: image.id }}
          accessibilityLabel={t('photo')}
          cachePolicy="memory"
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {isOpen && <FullPhoto file={image} label={t('photo')} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: radius.md, overflow: 'hidden' },
  failed: { alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
});
