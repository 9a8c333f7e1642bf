import { appPaths, type Schemas } from '@seedha/api';
import { useMutation } from '@tanstack/react-query';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { api, paged } from '@/api';
import { openTab } from '@/platform/navigation';
import { DataTable, EmptyState, IconButton, PagedList, showToast, useIsRoomy } from '@/ui';
import { CreatorCard, useCreatorColumns } from '../CreatorCard';
import { Note } from '../Note';
import { setListed, useMayShortlist, type Shortlist } from './useShortlists';

type Member = Schemas['ShortlistedCreator'];

export function NobodyYet({ title }: { title: string }): ReactNode {
  const { t } = useTranslation('discovery');
  return (
    <EmptyState
      icon={Star}
      title={title}
      message={t(useMayShortlist() ? 'lists.howToAdd' : 'lists.whoAdds')}
      action={{ label: t('lists.find'), onPress: () => openTab(appPaths.creatorSearch) }}
    />
  );
}

function RemoveButton({ list, creator }: { list: Shortlist; creator: Member }): ReactNode {
  const { t } = useTranslation('discovery');
  const removal = useMutation({
    mutationFn: setListed,
    onSuccess: () => showToast(t('star.removed', { list: list.name })),
  });
  if (!useMayShortlist()) return null;
  return (
    <IconButton
      icon={X}
      label={t('lists.remove', { name: creator.name })}
      disabled={removal.isPending && removal.variables.creatorId === creator.id}
      onPress={() =>
        removal.mutate({ shortlistId: list.id, creatorId: creator.id, isListed: false })
      }
    />
  );
}

/** The creators on a list, with the team's notes: cards on a phone, a table on a laptop. */
export function Members({ list }: { list: Shortlist }): ReactNode {
  const { t } = useTranslation('discovery');
  const hasTable = useIsRoomy();
  const params = { path: { shortlistId: list.id } };
  const members = api.useInfiniteQuery('get', '/shortlists/{shortlistId}', { params }, paged);
  const remove = (creator: Member): ReactNode => <RemoveButton list={list} creator={creator} />;
  const columns = useCreatorColumns<Member>(
    {
      title: t('note.title'),
      flex: 1.2,
      render: (creator) => <Note creator={creator} lines={3} />,
    },
    remove,
  );
  const empty = <NobodyYet title={t('lists.nobody')} />;

  if (hasTable)
    return <DataTable label={list.name} query={members} columns={columns} empty={empty} />;
  return (
    <PagedList
      query={members}
      empty={empty}
      renderItem={(creator) => (
        <CreatorCard creator={creator} action={remove(creator)}>
          <Divider />
          <Note creator={creator} lines={4} />
        </CreatorCard>
      )}
    />
  );
}
