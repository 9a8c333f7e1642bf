import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Consent } from '@/features/account/Consent';
import { SignOutButton } from '@/features/account/SignOutButton';
import { useMe } from '@/session';
import { Card, Screen } from '@/ui';
import { NameField } from '../NameField';
import { Answers, Offer, type InvitationProps } from './InvitationParts';
import { useJoinForm } from './useJoinForm';

function Join({ invitation }: InvitationProps): ReactNode {
  const { t } = useTranslation('team');
  const { account } = useMe();
  const { control, submit, isSending } = useJoinForm(invitation);
  return (
    <Screen
      title={t('invitations.joinTitle')}
      width="form"
      actions={<SignOutButton iconOnly />}
      footer={<Answers invitation={invitation} isAccepting={isSending} onAccept={submit} />}
    >
      <Card>
        <Offer invitation={invitation} />
      </Card>
      {!account.name && <NameField control={control} name="name" />}
      {!account.role && <Consent control={control} consent="consent" adult="adult" />}
    </Screen>
  );
}

/** Takes the place of role choice and brand setup, for someone whom a team is waiting for. */
export function JoinScreen(): ReactNode {
  const [invitation] = useMe().invitations;
  return invitation && <Join key={invitation.id} invitation={invitation} />;
}
