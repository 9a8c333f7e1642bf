import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { serverUrl } from '@/platform/server';
import { Button, Column, openOutside, Row, space, Text } from '@/ui';

interface MediaFailureProps {
  message: string;
  url: string;
  onRetry: () => void;
}

/** The original is offered too, since another app may play what this one cannot. */
export function MediaFailure({ message, url, onRetry }: MediaFailureProps): ReactNode {
  const { t } = useTranslation(['deals', 'common']);
  return (
    <Column role="alert" grow align="center" justify="center" style={{ padding: space.lg }}>
      <Text align="center">{message}</Text>
      <Row gap="sm" justify="center" wrap>
        <Button variant="outline" label={t('common:retry')} onPress={onRetry} />
        <Button
          variant="text"
          label={t('media.openOriginal')}
          onPress={() => openOutside(serverUrl(url))}
        />
      </Row>
    </Column>
  );
}
