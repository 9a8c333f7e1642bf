import type { Schemas } from '@seedha/api';
import type { ReactNode } from 'react';
import { api } from '../api/client';
import { useTimeAgo, useWords } from '../i18n';
import { paging } from '../queue/paging';
import { Queue } from '../queue/Queue';
import { MoneyRow } from './parts';
import { payeeOf, PayoutSheet } from './PayoutSheet';

function PayoutRow({ payout }: { payout: Schemas['PayoutHistory'] }): ReactNode {
  const age = useTimeAgo(payout.createdAt);
  const note = payout.attempts[0]?.destination ?? '';
  return <MoneyRow name={payeeOf(payout)} paise={payout.amountPaise} note={note} age={age} />;
}

export function FailedPayoutQueue({ queueId }: { queueId: string }): ReactNode {
  const { payouts, money } = useWords();
  return (
    <Queue
      queueId={queueId}
      query={api.useInfiniteQuery('get', '/admin/failed-payouts', {}, paging)}
      wording={{ ...payouts, waiting: money.oldestFirst }}
      renderRow={(payout) => <PayoutRow payout={payout} />}
      renderDetail={(item, onDecided) => <PayoutSheet item={item} onDecided={onDecided} />}
    />
  );
}
