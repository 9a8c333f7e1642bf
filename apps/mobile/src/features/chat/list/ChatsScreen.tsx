import { appPaths } from '@seedha/api';
import { router, useLocalSearchParams } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { api, paged } from '@/api';
import { useSide } from '@/session';
import {
  Column,
  EmptyState,
  itemsOf,
  PagedList,
  radius,
  Row,
  Screen,
  space,
  useColors,
  useIsWide,
} from '@/ui';
import { ThreadPane, ThreadScreen } from '../thread/ThreadFrames';
import { useChatBrandId } from '../useUnreadChats';
import { ThreadRow } from './ThreadRow';

function NoChats(): ReactNode {
  const { t } = useTranslation('chat');
  const side = useSide();
  const next = side === 'brand' ? appPaths.creatorSearch : appPaths.feed;
  return (
    <EmptyState
      icon={MessagesSquare}
      title={t('none.title')}
      message={t(`none.${side}.message`)}
      action={{ label: t(`none.${side}.action`), onPress: () => router.navigate(next) }}
    />
  );
}

function Pane({ threadId }: { threadId?: string }): ReactNode {
  const { t } = useTranslation('chat');
  const { hairline } = useColors();
  return (
    <Column grow gap="none" justify="center" style={[styles.pane, { borderColor: hairline }]}>
      {threadId ? (
        <ThreadPane key={threadId} threadId={threadId} />
      ) : (
        <EmptyState icon={MessagesSquare} title={t('choose.title')} message={t('choose.message')} />
      )}
    </Column>
  );
}

function ChatList({ threadId }: { threadId?: string }): ReactNode {
  const { t } = useTranslation('chat');
  const isWide = useIsWide();
  const params = { query: { brandId: useChatBrandId() } };
  const threads = api.useInfiniteQuery('get', '/threads', { params }, paged);
  const list = (
    <PagedList
      query={threads}
      gap={2}
      empty={<NoChats />}
      renderItem={(thread) => (
        <ThreadRow
          thread={thread}
          isOpen={thread.id === threadId}
          // Changing the address in place keeps the list where it was scrolled to.
          onOpen={threadId ? (): void => router.setParams({ threadId: thread.id }) : undefined}
        />
      )}
    />
  );
  const hasNothingToOpen = !threadId && threads.isSuccess && itemsOf(threads).length === 0;
  return (
    <Screen title={t('title')} scroll={false} width="full">
      {isWide && !hasNothingToOpen ? (
        <Row grow gap="none" align="stretch">
          <Column style={styles.list}>{list}</Column>
          <Pane threadId={threadId} />
        </Row>
      ) : (
        list
      )}
    </Screen>
  );
}

/** The list, a thread, or on a laptop both. Nothing opens by itself, since opening marks it read. */
export function ChatsScreen(): ReactNode {
  const { threadId } = useLocalSearchParams<{ threadId?: string }>();
  const isWide = useIsWide();
  if (threadId && !isWide) return <ThreadScreen key={threadId} threadId={threadId} />;
  return <ChatList threadId={threadId} />;
}

const styles = StyleSheet.create({
  list: { width: 400, maxWidth: '45%' },
  pane: {
    marginRight: space.xxl,
    marginBottom: space.xl,
    borderWidth: 1,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
});
