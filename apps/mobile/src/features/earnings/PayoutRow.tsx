import type { ReactNode } from 'react';
import { Card } from '@/ui';
import {
  PayoutAmount,
  PayoutSource,
  PayoutStatus,
  sourcePath,
  type PayoutProps,
} from './PayoutParts';

/** A payout in a phone's list. */
export function PayoutRow({ payout }: PayoutProps): ReactNode {
  return (
    <Card href={sourcePath(payout)}>
      <PayoutSource payout={payout}>
        <PayoutAmount payout={payout} />
      </PayoutSource>
      <PayoutStatus payout={payout} />
    </Card>
  );
}
