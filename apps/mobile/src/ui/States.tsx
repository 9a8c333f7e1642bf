import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { describeError, errorCode, isRefusal } from '@/api/errors';
import { useIsOnline } from '@/api/online';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile, type IconType } from './Icon';
import { Column, Row } from './Layout';
import { Heading, Text } from './Text';
import { radius, space, useColors, type Tone } from './theme';

export function Skeleton({
  width = '100%',
  height = 16,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactNode {
  const { sunken } = useColors();
  return <View style={{ width, height, borderRadius: radius.sm, backgroundColor: sunken }} />;
}

export function SkeletonCards({ count = 3 }: { count?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row>
            <Skeleton width={40} height={40} />
            <Column gap="sm" grow>
              <Skeleton width="60%" />
              <Skeleton width="35%" height={12} />
            </Column>
          </Row>
          <Skeleton width="85%" />
        </Card>
      ))}
    </Column>
  );
}

interface EmptyStateProps {
  icon: IconType;
  tone?: Tone;
  title: string;
  message?: string;
  /** The next step. */
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column align="center" gap="lg" style={styles.empty}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="xs">
        <Heading align="center">{title}</Heading>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isNotSaved = !useIsOnline() && !isRefusal(error);
  return (
    <EmptyState
      icon={isRefusal(error) ? SearchX : CloudOff}
      tone="muted"
      title={t(isNotSaved ? 'notSaved.title' : 'loadFailed')}
      message={isNotSaved ? t('notSaved.message') : describeError(error)}
      action={
        errorCode(error) === 'not_found' ? undefined : { label: t('retry'), onPress: onRetry }
      }
    />
  );
}

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Draws the data if there is any, even when its refresh failed; else the error or a skeleton. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return skeleton ?? <SkeletonCards />;
}

const styles = StyleSheet.create({
  empty: { alignSelf: 'center', maxWidth: 400, paddingVertical: 48, paddingHorizontal: space.lg },
});
