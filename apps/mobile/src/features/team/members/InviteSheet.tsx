import { teammateRequest } from '@seedha/api';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { client, replyOf } from '@/api';
import { Button, PhoneField, Sheet, useRequestForm } from '@/ui';
import { useOwnBrands } from '../brands';
import { grantsOf, merged, type Grant, type TeammateValues } from './grants';
import { GrantsField } from './GrantsField';
import { ShareSheet } from './ShareInvitation';

/** Saving replaces a person's roles, and inviting someone twice must not take any away. */
async function invite(values: TeammateValues): Promise<string> {
  const { phone, grants } = teammateRequest.parse(values);
  const { items } = await replyOf(client.GET('/me/team'));
  const held = grantsOf(items.find((teammate) => teammate.phone === phone));
  await client.PUT('/me/team', { body: { phone, grants: merged(held, grants) } });
  return phone;
}

interface InviteSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function InviteSheet({ visible, onClose }: InviteSheetProps): ReactNode {
  const { t } = useTranslation('team');
  const [first, second] = useOwnBrands();
  const grants: Grant[] = first && !second ? [{ brandId: first.id, role: 'manager' }] : [];
  const [invited, setInvited] = useState<string>();
  const { control, submit, isSending, reset } = useRequestForm({
    schema: teammateRequest,
    defaultValues: { phone: '', grants },
    send: invite,
    onSuccess: setInvited,
  });
  const hasBrand = useWatch({ control, name: 'grants' }).length > 0;

  const finish = (): void => {
    reset();
    setInvited(undefined);
    onClose();
  };

  if (invited) return <ShareSheet phone={invited} onClose={finish} />;
  return (
    <Sheet
      visible={visible}
      title={t('form.invite')}
      onClose={onClose}
      footer={
        <Button
          label={t('form.send')}
          loading={isSending}
          disabledReason={hasBrand ? null : t('form.tickOne')}
          onPress={submit}
        />
      }
    >
      <PhoneField control={control} name="phone" label={t('form.phone')} autoComplete="off" />
      <GrantsField control={control} />
    </Sheet>
  );
}
