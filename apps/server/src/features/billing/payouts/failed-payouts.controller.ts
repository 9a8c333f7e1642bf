import { Controller } from '@nestjs/common';
import { api } from '@seedha/api/contract';
import { Database, Handles, type Call, type Reply } from '../../../platform';
import { failedPayoutPage } from './payout-history';
import { Payouts } from './payouts.service';

const { listFailedPayouts, retryPayout } = api.desk;

@Controller()
export class FailedPayoutsController {
  constructor(
    private readonly db: Database,
    private readonly payouts: Payouts,
  ) {}

  @Handles(listFailedPayouts)
  list({ query }: Call<typeof listFailedPayouts>): Reply<typeof listFailedPayouts> {
    return failedPayoutPage(this.db, query);
  }

  @Handles(retryPayout)
  retry({ caller, params, body }: Call<typeof retryPayout>): Reply<typeof retryPayout> {
    return this.payouts.retry(caller.id, params.payoutId, body.reason);
  }
}
