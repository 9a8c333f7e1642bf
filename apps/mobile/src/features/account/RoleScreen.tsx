import { chooseRoleRequest } from '@seedha/api';
import { userRoles } from '@seedha/domain';
import Building from 'lucide-react-native/icons/building-2';
import Camera from 'lucide-react-native/icons/camera';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { client } from '@/api';
import { invitationCode } from '@/session/invitation';
import { Button, CardChoiceField, Screen, TextField, useRequestForm } from '@/ui';
import { Consent } from './Consent';
import { SignOutButton } from './SignOutButton';

const roleIcons = { creator: Camera, brand: Store, agency: Building };

export function RoleScreen(): ReactNode {
  const { t } = useTranslation(['account', 'common', 'referrals']);
  const invitation = invitationCode();
  const { control, submit, isSending } = useRequestForm({
    schema: chooseRoleRequest,
    defaultValues: { consent: false, adult: false, referralCode: invitation ?? '' },
    send: (body) => client.PUT('/me/role', { body }),
  });
  const roles = userRoles.map((role) => ({
    value: role,
    label: t(`roles.${role}`),
    description: t(`role.${role}`),
    icon: roleIcons[role],
  }));
  return (
    <Screen
      title={t('role.title')}
      width="form"
      actions={<SignOutButton iconOnly />}
      footer={<Button label={t('common:continue')} loading={isSending} onPress={submit} />}
    >
      <CardChoiceField control={control} name="role" label={t('role.label')} options={roles} />
      <TextField
        control={control}
        name="referralCode"
        label={t('referrals:field.label')}
        hint={t(invitation ? 'referrals:field.filled' : 'referrals:field.hint')}
        optional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Consent control={control} consent="consent" adult="adult" />
    </Screen>
  );
}
