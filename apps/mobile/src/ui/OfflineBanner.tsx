import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/online';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { space, useColors } from './theme';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const { attentionSoft } = useColors();
  if (useIsOnline()) return null;
  return (
    <Row
      role="status"
      gap="sm"
      justify="center"
      style={{ backgroundColor: attentionSoft, padding: space.sm }}
    >
      <Icon icon={WifiOff} size={16} tone="attention" />
      <Text variant="label" tone="attention">
        {t('offline')}
      </Text>
    </Row>
  );
}
