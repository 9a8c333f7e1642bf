import { daysOfFinancialYear } from '@seedha/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../../platform';
import { isWithin } from '../period';

export interface SentPayout {
  payeeId: string;
  amountPaise: number;
  sentAt: Date;
  utr: string | null;
  /** Null for a referral reward, as is the title. */
  brandName: string | null;
  campaignTitle: string | null;
}

/** Oldest first. A payout that the bank sent back is not among them, until it is sent again. */
export function sentPayouts(
  db: Db,
  year: number,
  payeeId?: string,
): SelectQueryBuilder<Tables, never, SentPayout> {
  return db
    .selectFrom('payoutAttempts as attempt')
    .innerJoin('payouts', 'payouts.id', 'attempt.payoutId')
    .leftJoin('invoices', 'invoices.dealId', 'payouts.dealId')
    .select(['payeeId', 'amountPaise', 'sentAt', 'utr', 'brandName', 'campaignTitle'])
    .where('attempt.status', '=', 'sent')
    .where((eb) => eb.and({ payeeId }))
    .where(isWithin('sentAt', daysOfFinancialYear(year)))
    .orderBy('sentAt')
    .orderBy('attempt.id')
    .$narrowType<{ sentAt: Date }>();
}
