import { appPaths } from '@seedha/api';
import { formatPhone } from '@seedha/domain';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '@/api';
import { openTab } from '@/platform/navigation';
import { useMe } from '@/session';
import { Card, EmptyState, Screen } from '@/ui';
import { NameField } from '../NameField';
import { Answers, Offer, type InvitationProps } from './InvitationParts';
import { useJoinForm } from './useJoinForm';

const goHome = (): void => openTab(appPaths.home);

function InvitationCard({ invitation }: InvitationProps): ReactNode {
  const { account } = useMe();
  const { control, submit, isSending } = useJoinForm(invitation, goHome);
  return (
    <Card>
      <Offer invitation={invitation} />
      {!account.name && <NameField control={control} name="name" />}
      <Answers invitation={invitation} isAccepting={isSending} onAccept={submit} />
    </Card>
  );
}

export function InvitationsScreen(): ReactNode {
  const { t } = useTranslation(['team', 'common']);
  const { account, invitations } = useMe();
  return (
    <Screen
      title={t('invitations.title')}
      back={appPaths.home}
      width="form"
      onRefresh={() => queryClient.invalidateQueries()}
    >
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {invitations.length === 0 && (
        <EmptyState
          icon={MailOpen}
          title={t('invitations.none')}
          message={t('invitations.noneMessage', { phone: formatPhone(account.phone) })}
          action={{ label: t('common:notFound.action'), onPress: goHome }}
        />
      )}
    </Screen>
  );
}
