import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from '@/lib/store';
import { pendingUpdate } from '@/platform/release';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { space, tintOf, useColors } from './theme';

export function ReleaseBanner(): ReactNode {
  const { t } = useTranslation();
  const { fill } = tintOf(useColors(), 'primary');
  const update = useStore(pendingUpdate);
  if (!update) return null;
  return (
    <Row
      role="status"
      gap="xs"
      justify="center"
      style={{ backgroundColor: fill, paddingLeft: space.lg }}
    >
      <Text variant="small">{t('release.ready')}</Text>
      <Button variant="text" label={t('release.update')} onPress={update} />
    </Row>
  );
}
