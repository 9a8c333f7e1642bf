import { appPaths } from '@seedha/api';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/session';
import { Card, IconTile, ListRow } from '@/ui';

/** Draws nothing unless an invitation waits. */
export function InvitationPrompt(): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'invitations' });
  const [invitation] = useMe().invitations;
  if (!invitation) return null;
  return (
    <Card flush selected>
      <ListRow
        title={t('from', { from: invitation.from })}
        subtitle={t('hint')}
        leading={<IconTile icon={MailOpen} />}
        href={appPaths.invitations}
      />
    </Card>
  );
}
