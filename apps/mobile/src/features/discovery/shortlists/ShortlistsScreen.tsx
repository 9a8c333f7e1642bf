import { appPaths } from '@seedha/api';
import { useLocalSearchParams } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Heading,
  Icon,
  IconTile,
  QueryState,
  Row,
  Screen,
  Text,
  touchTarget,
  useIsRoomy,
} from '@/ui';
import { useHasSidePanel } from '../useHasSidePanel';
import { ListActions, NewListButton } from './ListActions';
import { Members, NobodyYet } from './Members';
import { useShortlists, type Shortlist } from './useShortlists';

const listsWidth = 260;

function ListCards({ lists, shown }: { lists: Shortlist[]; shown?: Shortlist }): ReactNode {
  const { t } = useTranslation('discovery');
  return (
    <Column gap="sm">
      {lists.map((list) => (
        <Card key={list.id} href={appPaths.shortlist(list.id)} selected={list === shown}>
          <Row>
            {!shown && <IconTile icon={Star} />}
            <Column gap="none" grow>
              <Text variant="strong">{list.name}</Text>
              <Text variant="small" tone="muted">
                {t('lists.count', { count: list.count })}
              </Text>
            </Column>
            <Icon icon={ChevronRight} tone={list === shown ? 'primary' : 'muted'} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}

function SideBySide({ lists, shown }: { lists: Shortlist[]; shown: Shortlist }): ReactNode {
  return (
    <Row gap="xl" align="flex-start">
      <Column style={{ width: listsWidth }}>
        <ListCards lists={lists} shown={shown} />
      </Column>
      <Column key={shown.id} gap="sm" grow>
        <Row justify="space-between" style={{ minHeight: touchTarget }}>
          <Heading>{shown.name}</Heading>
          <ListActions list={shown} />
        </Row>
        <Members list={shown} />
      </Column>
    </Row>
  );
}

/** Serves both addresses. One that names a deleted list, or another brand's, shows this brand's lists. */
export function ShortlistsScreen(): ReactNode {
  const { t } = useTranslation('discovery');
  const hasTable = useIsRoomy();
  const isSideBySide = useHasSidePanel();
  const { shortlistId } = useLocalSearchParams<{ shortlistId?: string }>();
  const query = useShortlists();
  const named = query.data?.items.find((list) => list.id === shortlistId);

  if (named && !isSideBySide) {
    return (
      <Screen
        title={named.name}
        subtitle={t('lists.count', { count: named.count })}
        back={appPaths.shortlists}
        actions={<ListActions list={named} />}
        width="full"
        scroll={hasTable}
      >
        <Members list={named} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('lists.title')}
      back={appPaths.creatorSearch}
      width="full"
      actions={<NewListButton />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {({ items: lists }) => {
          const [first] = lists;
          if (!first) return <NobodyYet title={t('lists.none')} />;
          return isSideBySide ? (
            <SideBySide lists={lists} shown={named ?? first} />
          ) : (
            <ListCards lists={lists} />
          );
        }}
      </QueryState>
    </Screen>
  );
}
