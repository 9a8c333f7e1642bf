import { Controller } from '@nestjs/common';
import { api } from '@seedha/api/contract';
import { Handles, type Call, type Reply } from '../../../platform';
import { Transfers } from './transfers.service';

const { getBill, submitTransfer } = api.transfers;

@Controller()
export class TransfersController {
  constructor(private readonly transfers: Transfers) {}

  @Handles(getBill)
  bill({ caller, body }: Call<typeof getBill>): Reply<typeof getBill> {
    return this.transfers.bill(caller.id, body.dealIds);
  }

  @Handles(submitTransfer)
  submit({ caller, body }: Call<typeof submitTransfer>): Reply<typeof submitTransfer> {
    return this.transfers.submit(caller.id, body);
  }
}
