import type { Schemas } from '@seedha/api';
import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { serverUrl } from '@/platform/server';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Heading } from './Text';
import { space, useColors } from './theme';

interface FullPhotoProps {
  file: Schemas['Media'];
  label: string;
  onClose: () => void;
}

/** A private photo over the whole screen. It is kept off the disk. */
export function FullPhoto({ file, label, onClose }: FullPhotoProps): ReactNode {
  const { t } = useTranslation();
  const { background } = useColors();
  return (
    <Modal animationType="fade" aria-label={label} onRequestClose={onClose}>
      <SafeAreaView style={[styles.fill, { backgroundColor: background }]}>
        <Row justify="space-between" style={styles.header}>
          <Heading>{label}</Heading>
          <IconButton icon={X} label={t('close')} onPress={onClose} />
        </Row>
        <Image
          source={serverUrl(file.url)}
          placeholder={file.previewUrl && serverUrl(file.previewUrl)}
          placeholderContentFit="contain"
          accessibilityLabel={label}
          contentFit="contain"
          cachePolicy="memory"
          style={styles.fill}
        />
      </SafeAreaView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingLeft: space.lg, padding: space.sm },
});
