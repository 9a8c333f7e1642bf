import { Alert, Badge, Button, Group, Title } from '@mantine/core';
import type { Schemas } from '@seedha/api';
import { formatRupees } from '@seedha/domain';
import type { ReactNode } from 'react';
import { useDateTime, useWords } from '../i18n';
import { type Figure, Figures, Reference, Sheet } from '../money/parts';
import { ActionBar } from '../queue/QueueDetail';
import { addressOf } from '../shell/address';
import { LookUpLink } from './LookUpLink';

const tones = { waiting: 'attention', confirmed: 'money', rejected: 'danger' } as const;

export function TransferSheet({ transfer }: { transfer: Schemas['FoundTransfer'] }): ReactNode {
  const { lookUp, money, queue } = useWords();
  const dateTime = useDateTime();
  const { status, payer, receivedPaise, rejectReason } = transfer;
  const received: Figure[] = receivedPaise
    ? [[money.transfers.received, formatRupees(receivedPaise)]]
    : [];

  return (
    <Sheet
      title={lookUp.transfer.from(payer.legalName)}
      subtitle={
        <>
          <Badge color={tones[status]}>{lookUp.transfer.statuses[status]}</Badge>
          <LookUpLink text={payer.phone} />
          {dateTime(transfer.submittedAt)}
        </>
      }
      actions={
        status === 'waiting' && (
          <ActionBar>
            <Button component="a" href={addressOf('transfers', transfer.id)}>
              {lookUp.transfer.open}
            </Button>
          </ActionBar>
        )
      }
    >
      <Figures figures={[...received, [money.utr, <Reference value={transfer.utr} />]]} />
      {rejectReason && (
        <Alert role="note" color="attention" title={queue.reason}>
          {rejectReason}
        </Alert>
      )}
      <section>
        <Title order={3}>{money.lines.title(transfer.invoiceNumbers.length)}</Title>
        <Group gap="12px 24px" mt="xs">
          {transfer.invoiceNumbers.map((number) => (
            <LookUpLink key={number} text={number} />
          ))}
        </Group>
      </section>
    </Sheet>
  );
}

export function RefundSheet({ refund }: { refund: Schemas['FoundRefund'] }): ReactNode {
  const { lookUp, money } = useWords();
  const dateTime = useDateTime();
  return (
    <Sheet
      title={lookUp.refundTo(refund.payer.legalName)}
      subtitle={
        <>
          <LookUpLink text={refund.payer.phone} />
          {refund.sentAt && dateTime(refund.sentAt)}
        </>
      }
    >
      <Figures
        figures={[
          [lookUp.refunded, formatRupees(refund.amountPaise)],
          [money.refunds.cameAs, <Reference value={refund.reference} />],
        ]}
      />
    </Sheet>
  );
}
