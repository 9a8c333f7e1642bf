import type { Schemas } from '@seedha/api';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Avatar, Column, Heading, ListCard, ListRow, Notice, useColors } from '@/ui';
import { useSampleSignIn } from './signIn';

/** Local mode's note, and its made-up accounts as one-tap sign-ins. */
export function SampleAccounts({
  accounts,
}: {
  accounts: Schemas['Config']['sampleAccounts'];
}): ReactNode {
  const { t } = useTranslation('account');
  const { primary } = useColors();
  const signIn = useSampleSignIn();
  // Reviewers sign in at the console.
  const samples = accounts.flatMap(({ role, ...sample }) =>
    role === 'admin' ? [] : [{ ...sample, role }],
  );
  return (
    <Column>
      <Notice
        tone="attention"
        icon={FlaskConical}
        title={t('local.title')}
        message={t('local.message')}
      />
      {samples.length > 0 && (
        <>
          <Heading variant="label" style={{ marginTop: 4 }}>
            {t('local.samples')}
          </Heading>
          <ListCard>
            {samples.map(({ phone, name, role }) => (
              <ListRow
                key={phone}
                title={name}
                subtitle={t('local.sampleRole', { role: t(`roles.${role}`) })}
                leading={
                  <Avatar
                    name={name}
                    kind={['brand', 'agency'].includes(role) ? 'brand' : 'person'}
                  />
                }
                trailing={
                  signIn.isPending && signIn.variables === phone ? (
                    <ActivityIndicator aria-hidden color={primary} />
                  ) : undefined
                }
                onPress={() => {
                  if (!signIn.isPending) signIn.mutate(phone);
                }}
              />
            ))}
          </ListCard>
        </>
      )}
    </Column>
  );
}
