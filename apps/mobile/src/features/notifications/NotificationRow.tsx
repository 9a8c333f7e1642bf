import type { Schemas } from '@seedha/api';
import Handshake from 'lucide-react-native/icons/handshake';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDates } from '@/i18n';
import { useMe } from '@/session';
import { Card, Column, IconTile, radius, Row, space, Text, useColors } from '@/ui';

const topics = {
  account: { icon: UserRound, tone: 'primary' },
  application: { icon: Megaphone, tone: 'primary' },
  deal: { icon: Handshake, tone: 'attention' },
  chat: { icon: MessageCircle, tone: 'primary' },
  money: { icon: IndianRupee, tone: 'money' },
} as const;

interface NotificationRowProps {
  notification: Schemas['Notification'];
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactNode {
  const { t } = useTranslation('notifications');
  const colors = useColors();
  const { creator, workspaces } = useMe();
  const { topic, title, body, brandId, createdAt, readAt } = notification;
  const ago = useDates().ago(createdAt);
  const hasSeveralWorkspaces = workspaces.length + (creator ? 1 : 0) > 1;
  const brand = hasSeveralWorkspaces && workspaces.find(({ id }) => id === brandId);
  const { icon, tone } = topics[topic];
  return (
    <Card onPress={onPress} style={readAt ? styles.read : undefined}>
      <Row align="flex-start">
        <IconTile icon={icon} tone={readAt ? 'muted' : tone} />
        <Column gap="none" grow>
          <Text variant={readAt ? 'body' : 'strong'}>{title}</Text>
          <Text variant="small" tone="muted" numberOfLines={3}>
            {body}
          </Text>
          <Text variant="caption" tone={readAt ? 'muted' : 'primary'} style={styles.when}>
            {brand ? `${brand.name} · ${ago}` : ago}
          </Text>
        </Column>
        {!readAt && (
          <View
            accessible
            role="img"
            aria-label={t('unread')}
            style={[styles.dot, { backgroundColor: colors.primary }]}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  read: { backgroundColor: 'transparent' },
  when: { marginTop: space.xs },
  dot: { width: 10, height: 10, marginTop: space.sm, borderRadius: radius.pill },
});
