import { Controller } from '@nestjs/common';
import { api } from '@seedha/api/contract';
import { Handles, type Call, type Reply } from '../../../platform';
import { Earnings } from './earnings.service';
import { PayoutDetails } from './payout-details.service';

const { getEarnings, sendPayoutCode, savePayoutDetails } = api.billing;

@Controller()
export class EarningsController {
  constructor(
    private readonly earnings: Earnings,
    private readonly details: PayoutDetails,
  ) {}

  @Handles(getEarnings)
  get({ caller, query }: Call<typeof getEarnings>): Reply<typeof getEarnings> {
    return this.earnings.page(caller.id, query);
  }

  @Handles(sendPayoutCode)
  sendCode({ caller }: Call<typeof sendPayoutCode>): Reply<typeof sendPayoutCode> {
    return this.details.sendCode(caller.id);
  }

  @Handles(savePayoutDetails)
  saveDetails({
    caller,
    body: { code, ...destination },
  }: Call<typeof savePayoutDetails>): Reply<typeof savePayoutDetails> {
    return this.details.save(caller.id, destination, code);
  }
}
