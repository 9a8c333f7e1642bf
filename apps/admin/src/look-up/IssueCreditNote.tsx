import { Alert, Button, Text, Textarea } from '@mantine/core';
import { type FormErrors, useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import { creditNoteRequest, type Schemas } from '@seedha/api';
import { cashFreed, creditedGst, creditLimit, formatRupees } from '@seedha/domain';
import type { ReactNode } from 'react';
import { api } from '../api/client';
import { newRequestKey } from '../api/request-key';
import { useWords } from '../i18n';
import { amountProblem, validateWith } from '../i18n/problems';
import type { Deciding } from '../money/parts';
import { paiseIn } from '../money/tds';
import { useAnnouncing } from '../queue/announcing';
import { ConfirmDialog } from '../queue/dialogs';
import { ActionBar } from '../queue/QueueDetail';
import { RupeesField } from '../ui/RupeesField';

type Invoice = Schemas['FoundInvoice'];

/** The key stays until the note is issued, so a retry after a lost reply issues nothing more. */
const blankNote = (): { amount: string; reason: string; requestKey: string } => ({
  amount: '',
  reason: '',
  requestKey: newRequestKey(),
});

function Effect({ invoice, totalPaise }: { invoice: Invoice; totalPaise: number }): ReactNode {
  const { credit } = useWords().lookUp;
  return (
    <Alert role="status" color="attention">
      {credit.total(formatRupees(totalPaise))}{' '}
      {invoice.paidAt
        ? credit.refund(formatRupees(cashFreed(totalPaise, invoice)))
        : credit.leaves(formatRupees(invoice.duePaise - totalPaise))}{' '}
      {credit.final}
    </Alert>
  );
}

export function IssueCreditNote({ item: invoice, onDecided }: Deciding<Invoice>): ReactNode {
  const words = useWords();
  const { credit } = words.lookUp;
  const [isAsking, dialog] = useDisclosure();
  const limitPaise = creditLimit(invoice.taxablePaise, invoice.paidAt !== null);
  const form = useForm({
    initialValues: blankNote(),
    validate: (values): FormErrors => ({
      ...validateWith(creditNoteRequest, words)(values),
      amount: amountProblem(values.amount, limitPaise, words),
    }),
  });
  const paise = paiseIn(form.values.amount);
  const totalPaise =
    paise <= limitPaise
      ? creditedGst(paise, invoice.taxablePaise, invoice.supplierState, invoice.placeOfSupply)
          .totalPaise
      : 0;

  const announcing = useAnnouncing(async () => {
    dialog.close();
    form.setValues(blankNote());
    await onDecided();
  });
  const issue = api.useMutation(
    'post',
    '/admin/invoices/{invoiceId}/credit-notes',
    announcing((note: { id: string; number: string }) => credit.issuedToast(note.number)),
  );

  return (
    <>
      <ActionBar>
        {limitPaise > 0 ? (
          <Button variant="light" onClick={dialog.open}>
            {credit.issue}
          </Button>
        ) : (
          <Text c="dimmed">{credit.spent}</Text>
        )}
      </ActionBar>
      <ConfirmDialog
        opened={isAsking}
        question={credit.question(invoice.number)}
        confirmLabel={totalPaise > 0 ? credit.confirm(formatRupees(totalPaise)) : credit.issue}
        effect={totalPaise > 0 && <Effect invoice={invoice} totalPaise={totalPaise} />}
        request={issue}
        onSubmit={form.onSubmit((body) =>
          issue.mutate({ params: { path: { invoiceId: invoice.id } }, body }),
        )}
        onClose={dialog.close}
      >
        <RupeesField
          data-autofocus
          label={credit.amount}
          description={words.money.tds.atMost(formatRupees(limitPaise))}
          {...form.getInputProps('amount')}
        />
        <Textarea
          label={words.queue.reason}
          description={credit.reasonHint}
          rows={3}
          {...form.getInputProps('reason')}
        />
      </ConfirmDialog>
    </>
  );
}
