import type { Schemas } from '@seedha/api';
import { formatRupees } from '@seedha/domain';
import type { ReactNode } from 'react';
import { api } from '../api/client';
import { useTimeAgo, useWords } from '../i18n';
import { LookUpLink } from '../look-up/LookUpLink';
import { paging } from '../queue/paging';
import { Queue } from '../queue/Queue';
import { InvoiceLines } from './InvoiceLines';
import { type Deciding, Figures, MoneyRow, Reference, Sheet } from './parts';
import { TransferDecision } from './TransferDecision';

type Transfer = Schemas['WaitingTransfer'];

function TransferRow({ payer, expectedPaise, utr, submittedAt }: Transfer): ReactNode {
  const age = useTimeAgo(submittedAt);
  return <MoneyRow name={payer.legalName} paise={expectedPaise} note={utr} age={age} />;
}

function TransferDetail({ item, onDecided }: Deciding<Transfer>): ReactNode {
  const { money } = useWords();
  const age = useTimeAgo(item.submittedAt);
  return (
    <Sheet
      title={item.payer.legalName}
      subtitle={
        <>
          <LookUpLink text={item.payer.phone} />
          {money.transfers.reported(age)}
        </>
      }
      actions={<TransferDecision item={item} onDecided={onDecided} />}
    >
      <Figures
        figures={[
          [money.transfers.expected, formatRupees(item.expectedPaise)],
          [money.utr, <Reference value={item.utr} />],
        ]}
      />
      <InvoiceLines owed={item} />
    </Sheet>
  );
}

export function TransferQueue({ queueId }: { queueId: string }): ReactNode {
  const { money } = useWords();
  return (
    <Queue
      queueId={queueId}
      query={api.useInfiniteQuery('get', '/admin/transfers', {}, paging)}
      wording={{ ...money.transfers, waiting: money.oldestFirst }}
      renderRow={(transfer) => <TransferRow {...transfer} />}
      renderDetail={(item, onDecided) => <TransferDetail item={item} onDecided={onDecided} />}
    />
  );
}
