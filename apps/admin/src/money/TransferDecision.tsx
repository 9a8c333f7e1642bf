import { Button, Checkbox } from '@mantine/core';
import { type FormErrors, useForm } from '@mantine/form';
import type { Schemas } from '@seedha/api';
import { formatRupees, rupeesInput } from '@seedha/domain';
import { type ReactNode, useState } from 'react';
import { api } from '../api/client';
import { useWords } from '../i18n';
import { problemWith } from '../i18n/problems';
import { useAnnouncing } from '../queue/announcing';
import { ConfirmDialog, ReasonDialog } from '../queue/dialogs';
import { ActionBar } from '../queue/QueueDetail';
import { RupeesField } from '../ui/RupeesField';
import { describeResult, Outcome } from './Outcome';
import type { Deciding } from './parts';
import { declaredBy, linesWithTds, paiseIn, tdsBody, tdsProblems, typedRupees } from './tds';
import { TdsFields } from './TdsFields';

export function TransferDecision({
  item: transfer,
  onDecided,
}: Deciding<Schemas['WaitingTransfer']>): ReactNode {
  const words = useWords();
  const { transfers } = words.money;
  const payer = transfer.payer.legalName;
  const expected = formatRupees(transfer.expectedPaise);
  const params = { path: { transferId: transfer.id } };
  const [asking, setAsking] = useState<'confirm' | 'reject'>();

  // The amount starts blank, so that it comes from the bank's statement and not from the payer's word.
  const form = useForm({
    initialValues: declaredBy(transfer),
    validate: (values): FormErrors => ({
      received: problemWith(rupeesInput, values.received, words),
      ...tdsProblems(values, transfer, words),
    }),
  });
  const receivedPaise = paiseIn(form.values.received);

  const announcing = useAnnouncing(onDecided);
  const confirm = api.useMutation(
    'post',
    '/admin/transfers/{transferId}/confirm',
    announcing((payment: Schemas['Payment']) => describeResult(payment, transfer, words)),
  );
  const reject = api.useMutation(
    'post',
    '/admin/transfers/{transferId}/reject',
    announcing(transfers.rejectedToast(payer)),
  );

  return (
    <>
      <ActionBar>
        <Button variant="light" color="danger" onClick={() => setAsking('reject')}>
          {transfers.reject}
        </Button>
        <Button onClick={() => setAsking('confirm')}>{transfers.confirm}</Button>
      </ActionBar>
      <ConfirmDialog
        opened={asking === 'confirm'}
        question={transfers.confirmQuestion(payer)}
        confirmLabel={
          receivedPaise > 0
            ? transfers.confirmAmount(formatRupees(receivedPaise))
            : transfers.confirm
        }
        effect={
          receivedPaise > 0 && (
            <Outcome
              lines={linesWithTds(form.values, transfer)}
              paise={transfer.heldPaise + receivedPaise}
            />
          )
        }
        request={confirm}
        onSubmit={form.onSubmit((values) => {
          const tds = values.hasTds || transfer.tan ? tdsBody(values, transfer) : undefined;
          confirm.mutate({ params, body: { received: values.received, tds } });
        })}
        onClose={() => setAsking(undefined)}
      >
        <RupeesField
          data-autofocus
          label={transfers.received}
          description={transfers.receivedHint(transfer.utr)}
          {...form.getInputProps('received')}
        />
        {transfer.expectedPaise > 0 && (
          <Button
            variant="light"
            fz="sm"
            mr="auto"
            onClick={() => form.setFieldValue('received', typedRupees(transfer.expectedPaise))}
          >
            {transfers.asExpected(expected)}
          </Button>
        )}
        <Checkbox
          size="md"
          py={4}
          iconColor="var(--surface)"
          label={words.money.tds.deducted}
          {...form.getInputProps('hasTds', { type: 'checkbox' })}
        />
        {form.values.hasTds && <TdsFields form={form} owed={transfer} />}
      </ConfirmDialog>
      <ReasonDialog
        opened={asking === 'reject'}
        question={transfers.rejectQuestion(expected, payer)}
        hint={transfers.rejectHint}
        confirmLabel={transfers.reject}
        request={reject}
        onConfirm={(body) => reject.mutate({ params, body })}
        onClose={() => setAsking(undefined)}
      />
    </>
  );
}
