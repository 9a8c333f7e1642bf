import { appPaths } from '@seedha/api';
import { Redirect } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api';
import { Button, EmptyState, PagedList, Screen, useIsWide } from '@/ui';
import { useOwnBrands } from '../brands';
import { useLocalPages } from '../useLocalPages';
import type { Teammate } from './grants';
import { InviteSheet } from './InviteSheet';
import { OwnName } from './OwnName';
import { TeammateCard, TeammateTable } from './TeammateRows';
import { TeammateSheet } from './TeammateSheet';

/** By name, and then those who have yet to accept. */
const inOrder = (a: Teammate, b: Teammate): number =>
  Number(!a.name) - Number(!b.name) || (a.name ?? '').localeCompare(b.name ?? '');

function Team(): ReactNode {
  const { t } = useTranslation('team');
  const isWide = useIsWide();
  const team = api.useQuery('get', '/me/team');
  const rows = team.data?.items.map((teammate) => ({ ...teammate, id: teammate.phone }));
  const query = useLocalPages(team, rows?.sort(inOrder));
  const [isInviting, setIsInviting] = useState(false);
  const [opened, setOpened] = useState<Teammate>();

  const invite = (
    <Button icon={UserPlus} label={t('form.invite')} onPress={() => setIsInviting(true)} />
  );
  const ownName = rows?.length ? <OwnName /> : null;
  const empty = (
    <EmptyState icon={UsersRound} title={t('empty.title')} message={t('empty.message')} />
  );

  return (
    <>
      {isWide ? (
        <Screen title={t('title')} width="full" actions={invite}>
          <TeammateTable query={query} empty={empty} onOpen={setOpened} />
          {ownName}
        </Screen>
      ) : (
        <Screen title={t('title')} back={appPaths.profile} scroll={false} footer={invite}>
          <PagedList
            query={query}
            header={ownName}
            empty={empty}
            renderItem={(row) => <TeammateCard teammate={row} onPress={() => setOpened(row)} />}
          />
        </Screen>
      )}
      <InviteSheet visible={isInviting} onClose={() => setIsInviting(false)} />
      {opened && <TeammateSheet teammate={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

export function TeamScreen(): ReactNode {
  return useOwnBrands().length > 0 ? <Team /> : <Redirect href={appPaths.home} />;
}
