import { codeInput, formatPhone } from '@seedha/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { describeError } from '@/api';
import { LocalCode, ResendCode } from '@/features/signIn/CodeHelp';
import type { SentCode } from '@/features/signIn/signIn';
import { Button, Notice, Sheet, Text, TextField, useRequestForm } from '@/ui';
import { saveDetails, type TypedDetails } from './payoutDetails';

const codeForm = z.object({ code: codeInput });

interface ConfirmChangeSheetProps {
  details: TypedDetails;
  sent: SentCode;
  resend: () => Promise<void>;
  onSaved: () => void;
  onClose: () => void;
}

export function ConfirmChangeSheet({
  details,
  sent,
  resend,
  onSaved,
  onClose,
}: ConfirmChangeSheetProps): ReactNode {
  const { t } = useTranslation('earnings', { keyPrefix: 'code' });
  const form = useRequestForm({
    schema: codeForm,
    defaultValues: { code: '' },
    send: ({ code }) => saveDetails(details, code),
    onSuccess: onSaved,
    quiet: true,
  });
  return (
    <Sheet
      visible
      title={t('title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('confirm')} loading={form.isSending} onPress={form.submit} />
          <ResendCode resendAt={sent.resendAt} send={resend} />
        </>
      }
    >
      <Text tone="muted">
        {t('message', {
          phone: formatPhone(sent.phone),
          destination: details.method === 'upi' ? details.upiId : details.accountNumber,
        })}
      </Text>
      <TextField
        control={form.control}
        name="code"
        label={t('label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      {form.failure && <Notice tone="danger" message={describeError(form.failure)} />}
      <LocalCode
        {...sent}
        onUse={(code) => form.setValue('code', code, { shouldValidate: true })}
      />
    </Sheet>
  );
}
