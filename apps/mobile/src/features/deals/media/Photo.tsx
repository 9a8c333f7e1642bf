import type { Schemas } from '@seedha/api';
import { Image } from 'expo-image';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '@/platform/server';
import { FullPhoto, Icon, radius, space, Touchable, useColors } from '@/ui';
import { MediaFailure } from './MediaFailure';

export interface MediaProps {
  file: Schemas['Media'];
  label: string;
}

// Drafts are private, so none is left on the disk for the next person who signs in.
const fitted = { contentFit: 'contain', cachePolicy: 'memory', style: { flex: 1 } } as const;

/** Shows the small copy, and fetches the original only when it is opened. */
export function Photo({ file, label }: MediaProps): ReactNode {
  const { t } = useTranslation('deals');
  const { surface } = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const [failedUrl, setFailedUrl] = useState<string>();
  const url = file.previewUrl ?? file.url;
  if (url === failedUrl) {
    const retry = (): void => setFailedUrl(undefined);
    return <MediaFailure message={t('media.imageFailed')} url={file.url} onRetry={retry} />;
  }
  return (
    <>
      <Touchable
        aria-label={t('media.openFull')}
        onPress={() => setIsOpen(true)}
        style={styles.fill}
      >
        <Image
          source={serverUrl(url)}
          accessibilityLabel={label}
          onError={() => setFailedUrl(url)}
          {...fitted}
        />
        <View style={[styles.corner, { backgroundColor: surface }]}>
          <Icon icon={Maximize} size={16} />
        </View>
      </Touchable>
      {isOpen && <FullPhoto file={file} label={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  corner: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    padding: space.sm,
    borderRadius: radius.pill,
  },
});
