import { appPaths, type Schemas } from '@seedha/api';
import Handshake from 'lucide-react-native/icons/handshake';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDates } from '@/i18n';
import {
  Avatar,
  Column,
  CountBadge,
  Icon,
  radius,
  Row,
  space,
  Text,
  Touchable,
  useColors,
} from '@/ui';
import { MarkIcon } from '../MarkIcon';
import { useUnsent } from '../outbox/useOutbox';
import { otherPartyOf } from '../parties';
import { markOf, type Mark } from '../thread/entries';
import { daysSince, useDayName } from '../useDayName';

type Thread = Schemas['ThreadRow'];
type Latest = Omit<Thread['lastMessage'], 'side'> & { mark: Mark | null };

/** A message that still waits here is later than any that the server has. */
function useLatest({ id, viewer, lastMessage, lastSeq, readByOtherSeq }: Thread): Latest {
  const unsent = useUnsent(id).at(-1);
  if (!unsent) {
    const mark = lastMessage.side === viewer ? markOf(lastSeq, readByOtherSeq) : null;
    return { ...lastMessage, mark };
  }
  return {
    text: unsent.text,
    hasImage: unsent.image !== null,
    dealTitle: unsent.deal?.title ?? null,
    sentAt: new Date(unsent.queuedAt).toISOString(),
    mark: unsent.refusal ? 'refused' : 'sending',
  };
}

interface ThreadRowProps {
  thread: Thread;
  isOpen: boolean;
  /** Left out, the row is a link to the thread. */
  onOpen?: () => void;
}

export function ThreadRow({ thread, isOpen, onOpen }: ThreadRowProps): ReactNode {
  const { t } = useTranslation('chat');
  const { primarySoft } = useColors();
  const dates = useDates();
  const dayName = useDayName();
  const party = otherPartyOf(thread);
  const { text, hasImage, dealTitle, sentAt, mark } = useLatest(thread);
  const isUnread = thread.unread > 0;
  return (
    <Touchable
      role="link"
      aria-current={isOpen}
      {...(onOpen ? { onPress: onOpen } : { href: appPaths.chat(thread.id) })}
      style={[styles.row, isOpen && { backgroundColor: primarySoft }]}
    >
      <Avatar {...party} size={48} />
      <Column gap="none" grow>
        <Row gap="sm">
          <Text variant="strong" numberOfLines={1} style={styles.fill}>
            {party.name}
          </Text>
          <Text variant="caption" tone={isUnread ? 'primary' : 'muted'}>
            {daysSince(sentAt) === 0 ? dates.time(sentAt) : dayName(sentAt)}
          </Text>
        </Row>
        <Row gap="xs">
          {mark && <MarkIcon mark={mark} />}
          {(hasImage || dealTitle !== null) && (
            <Icon icon={hasImage ? ImageIcon : Handshake} size={16} tone="muted" />
          )}
          <Text
            variant={isUnread ? 'label' : 'small'}
            tone={isUnread ? 'ink' : 'muted'}
            numberOfLines={1}
            style={styles.fill}
          >
            {text || (hasImage ? t('photo') : dealTitle)}
          </Text>
          {isUnread && (
            <View accessible role="img" aria-label={t('unread', { count: thread.unread })}>
              <CountBadge count={thread.unread} />
            </View>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: -space.md,
    padding: space.md,
    borderRadius: radius.lg,
  },
});
