import { teammateRequest } from '@seedha/api';
import { formatPhone } from '@seedha/domain';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, client } from '@/api';
import { Button, ConfirmDialog, Notice, Sheet, showToast, useRequestForm } from '@/ui';
import { nameBrands, useOwnBrands } from '../brands';
import { brandIdsOf, brandsIn, grantsOf, nameOf, without, type Teammate } from './grants';
import { GrantsField } from './GrantsField';
import { ShareButton } from './ShareInvitation';

interface TeammateSheetProps {
  teammate: Teammate;
  onClose: () => void;
}

/** Changes one person's roles. Taking a brand away asks first. */
export function TeammateSheet({ teammate, onClose }: TeammateSheetProps): ReactNode {
  const { t } = useTranslation(['team', 'common']);
  const brands = useOwnBrands();
  const { phone } = teammate;
  const name = nameOf(teammate);
  const held = grantsOf(teammate);
  const [asking, setAsking] = useState<'some' | 'all'>();

  const closeWith = (message: string) => (): void => {
    onClose();
    showToast(message);
  };
  const { control, submit, isSending } = useRequestForm({
    schema: teammateRequest,
    defaultValues: { phone, grants: held },
    send: (body) => client.PUT('/me/team', { body }),
    onSuccess: closeWith(t('common:saved')),
  });
  const removal = api.useMutation('put', '/me/team', {
    onSuccess: closeWith(t('revoke.done', { name })),
  });
  const grants = useWatch({ control, name: 'grants' });
  const unticked = without(held, brandIdsOf(grants));
  const hasJoined = teammate.grants.some(({ status }) => status === 'active');
  const isRemoving = asking === 'all';

  return (
    <Sheet
      visible
      title={name}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('common:save')}
            loading={isSending}
            disabledReason={grants.length > 0 ? null : t('form.tickOne')}
            onPress={unticked.length > 0 ? (): void => setAsking('some') : submit}
          />
          <Button variant="danger" label={t('revoke.action')} onPress={() => setAsking('all')} />
        </>
      }
    >
      {teammate.grants.some(({ status }) => status === 'invited') && (
        <Notice
          tone="attention"
          title={t('share.waiting')}
          message={t('share.how', { phone: formatPhone(phone) })}
        >
          <ShareButton phone={phone} variant="outline" />
        </Notice>
      )}
      <GrantsField control={control} />
      <ConfirmDialog
        visible={asking !== undefined}
        danger
        title={isRemoving ? t('revoke.title', { name }) : t('revoke.someTitle')}
        message={t(hasJoined ? 'revoke.message' : 'revoke.invitedMessage', {
          name,
          brands: nameBrands(brandsIn(brands, isRemoving ? held : unticked)),
        })}
        confirmLabel={t('revoke.confirm')}
        loading={isSending || removal.isPending}
        onConfirm={
          isRemoving ? (): void => removal.mutate({ body: { phone, grants: [] } }) : submit
        }
        onClose={() => setAsking(undefined)}
      />
    </Sheet>
  );
}
