import { chooseRoleRequest } from '@seedha/api';
import { userRoles } from '@seedha/domain';
import Building from 'lucide-react-native/icons/building-2';
import Camera from 'lucide-react-native/icons/camera';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { client } from '@/api';
import { invitationCode } from '@/session/invitation';
import {
  Button,
  CardChoiceField,
  CheckboxField,
  Column,
  Heading,
  Point,
  Screen,
  TextField,
  useRequestForm,
} from '@/ui';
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
      <Column gap="sm">
        <Heading variant="label">{t('role.noticeTitle')}</Heading>
        <Point icon={Smartphone}>{t('role.notice.phone')}</Point>
        <Point icon={UserRound}>{t('role.notice.profile')}</Point>
        <Point icon={IndianRupee}>{t('role.notice.money')}</Point>
        <Column gap="none">
          <CheckboxField control={control} name="consent" label={t('role.consent')} />
          <CheckboxField control={control} name="adult" label={t('role.adult')} />
        </Column>
      </Column>
    </Screen>
  );
}
