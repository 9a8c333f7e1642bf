import { shortlistRequest } from '@seedha/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField, useRequestForm } from '@/ui';

interface NameSheetProps {
  title: string;
  action: string;
  name?: string;
  save: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a list's name, to make it or to rename it. */
export function NameSheet({ title, action, name = '', save, onClose }: NameSheetProps): ReactNode {
  const { t } = useTranslation('discovery');
  const { control, submit, isSending } = useRequestForm({
    schema: shortlistRequest,
    defaultValues: { name },
    send: (typed) => save(typed.name),
    onSuccess: onClose,
  });
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label={action} loading={isSending} onPress={submit} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('lists.name')}
        hint={t('lists.nameHint')}
        autoFocus
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
