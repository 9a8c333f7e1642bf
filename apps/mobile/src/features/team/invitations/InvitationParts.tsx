import type { Schemas } from '@seedha/api';
import { grantableRoles } from '@seedha/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api';
import { rememberLink } from '@/session/pendingLink';
import { Avatar, Button, Column, ConfirmDialog, Heading, Row, Text } from '@/ui';
import { nameBrands } from '../brands';

export interface InvitationProps {
  invitation: Schemas['Invitation'];
}

/** Who is asking, and each role on offer with its brands. */
export function Offer({ invitation: { from, brands } }: InvitationProps): ReactNode {
  const { t } = useTranslation('team');
  return (
    <>
      <Heading>{t('invitations.from', { from })}</Heading>
      {grantableRoles.map((role) => {
        const offered = brands.filter((brand) => brand.role === role);
        const [first] = offered;
        if (!first) return null;
        return (
          <Row key={role}>
            <Avatar kind="brand" name={first.name} url={first.logoUrl} size={44} />
            <Column gap="none" grow>
              <Text variant="strong">
                {t('roleOn', { role: t(`roles.${role}`), brands: nameBrands(offered) })}
              </Text>
              <Text variant="small" tone="muted">
                {t(`roleHints.${role}`)}
              </Text>
            </Column>
          </Row>
        );
      })}
    </>
  );
}

interface AnswersProps extends InvitationProps {
  isAccepting: boolean;
  onAccept: () => void;
}

export function Answers({ invitation, isAccepting, onAccept }: AnswersProps): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'invitations' });
  const [isAsking, setIsAsking] = useState(false);
  const declining = api.useMutation('post', '/invitations/{invitationId}/decline', {
    // The shared link led here, and there is nothing to come back to after setting up.
    onSuccess: () => rememberLink(null),
  });
  return (
    <Column gap="xs">
      <Button label={t('accept')} loading={isAccepting} onPress={onAccept} />
      <Button variant="text" label={t('decline')} onPress={() => setIsAsking(true)} />
      <ConfirmDialog
        visible={isAsking}
        danger
        title={t('declineTitle')}
        message={t('declineMessage', { from: invitation.from })}
        confirmLabel={t('decline')}
        loading={declining.isPending}
        onConfirm={() => declining.mutate({ params: { path: { invitationId: invitation.id } } })}
        onClose={() => setIsAsking(false)}
      />
    </Column>
  );
}
