import { Text } from '@mantine/core';
import type { Schemas } from '@seedha/api';
import { formatRupees } from '@seedha/domain';
import type { ReactNode } from 'react';
import { api } from '../api/client';
import { useTimeAgo, useWords } from '../i18n';
import { LookUpLink } from '../look-up/LookUpLink';
import { paging } from '../queue/paging';
import { Queue } from '../queue/Queue';
import { InvoiceLines } from './InvoiceLines';
import { type Deciding, Figures, MoneyRow, Sheet } from './parts';
import { ShortPaymentDecision } from './ShortPaymentDecision';

type ShortPayment = Schemas['ShortPayment'];

function ShortPaymentRow({ payer, heldPaise, expectedPaise, startedAt }: ShortPayment): ReactNode {
  const note = useWords().money.short.gap(formatRupees(expectedPaise));
  const age = useTimeAgo(startedAt);
  return <MoneyRow name={payer.legalName} paise={heldPaise} note={note} age={age} />;
}

function ShortPaymentDetail({ item, onDecided }: Deciding<ShortPayment>): ReactNode {
  const { short } = useWords().money;
  const age = useTimeAgo(item.startedAt);
  return (
    <Sheet
      title={item.payer.legalName}
      subtitle={
        <>
          <LookUpLink text={item.payer.phone} />
          {short.started(age)}
        </>
      }
      actions={<ShortPaymentDecision item={item} onDecided={onDecided} />}
    >
      <Figures
        figures={[
          [short.held, formatRupees(item.heldPaise)],
          [short.shortBy, formatRupees(item.expectedPaise)],
        ]}
      />
      <Text c="dimmed">{short.hint}</Text>
      <InvoiceLines owed={item} />
    </Sheet>
  );
}

export function ShortPaymentQueue({ queueId }: { queueId: string }): ReactNode {
  const { money } = useWords();
  return (
    <Queue
      queueId={queueId}
      query={api.useInfiniteQuery('get', '/admin/short-payments', {}, paging)}
      wording={{ ...money.short, waiting: money.oldestFirst }}
      renderRow={(payment) => <ShortPaymentRow {...payment} />}
      renderDetail={(item, onDecided) => <ShortPaymentDetail item={item} onDecided={onDecided} />}
    />
  );
}
