import { formatPhone } from '@seedha/domain';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { client } from '@/api';
import { useMe } from '@/session';
import { Button, IconTile, ListCard, ListRow, Sheet, useRequestForm } from '@/ui';
import { NameField, nameRequest } from '../NameField';

/** Setting up a brand never asks for its owner's name, which the activity log needs. */
export function OwnName(): ReactNode {
  const { t } = useTranslation(['team', 'common']);
  const { account } = useMe();
  const [isOpen, setIsOpen] = useState(false);
  const { control, submit, isSending } = useRequestForm({
    schema: nameRequest,
    defaultValues: { name: '' },
    send: (body) => client.PATCH('/me', { body }),
  });
  if (account.name) return null;
  return (
    <>
      <ListCard>
        <ListRow
          title={t('owner.add')}
          subtitle={t('owner.nameless', { phone: formatPhone(account.phone) })}
          leading={<IconTile icon={UserRound} />}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      <Sheet
        visible={isOpen}
        title={t('owner.add')}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common:save')} loading={isSending} onPress={submit} />}
      >
        <NameField control={control} name="name" />
      </Sheet>
    </>
  );
}
