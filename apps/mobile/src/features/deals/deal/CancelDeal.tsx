import { reasonRequest } from '@seedha/api';
import { isBarter, limits } from '@seedha/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { client, useIsOnline } from '@/api';
import { Button, Sheet, showToast, Text, TextField, useRequestForm } from '@/ui';
import { otherSideOf, pathTo, wordsOf, type DealProps } from '../facts';

export function CancelDeal({ deal }: DealProps): ReactNode {
  const { t } = useTranslation(['deals', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const { control, submit, isSending } = useRequestForm({
    schema: reasonRequest,
    defaultValues: { reason: '' },
    keepAs: `cancel/${deal.id}`,
    send: (body) => client.POST('/deals/{dealId}/cancel', { params: pathTo(deal), body }),
    onSuccess: () => showToast(t('cancel.done')),
  });
  const { item, amount } = wordsOf(deal);
  return (
    <>
      <Button
        variant="outline"
        label={t('cancel.action')}
        disabledReason={useIsOnline() ? null : t('common:needsConnection')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('cancel.title')}
        onClose={close}
        footer={
          <>
            <Button
              variant="danger"
              label={t('cancel.confirm')}
              loading={isSending}
              onPress={submit}
            />
            <Button variant="text" label={t('cancel.keep')} onPress={close} />
          </>
        }
      >
        <Text tone="muted">
          {t('cancel.message', { worth: isBarter(deal) ? `“${item}”` : amount })}
        </Text>
        <TextField
          control={control}
          name="reason"
          label={t('cancel.reason')}
          hint={t('cancel.hint', { name: otherSideOf(deal) })}
          maxChars={limits.noteChars}
          multiline
        />
      </Sheet>
    </>
  );
}
