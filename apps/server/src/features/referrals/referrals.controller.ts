import { Controller } from '@nestjs/common';
import { api } from '@seedha/api/contract';
import { Handles, type Call, type Reply } from '../../platform';
import { Invitations } from './invitations.service';
import { Rewards } from './rewards.service';

const { getReferrals, listQualifiedReferrals, rewardReferral, declineReferral } = api.referrals;

@Controller()
export class ReferralsController {
  constructor(
    private readonly invitations: Invitations,
    private readonly rewards: Rewards,
  ) {}

  @Handles(getReferrals)
  get({ caller, query, request }: Call<typeof getReferrals>): Reply<typeof getReferrals> {
    return this.invitations.page(caller.id, query, request.publicOrigin);
  }

  @Handles(listQualifiedReferrals)
  listQualified({
    query,
  }: Call<typeof listQualifiedReferrals>): Reply<typeof listQualifiedReferrals> {
    return this.rewards.queue(query);
  }

  @Handles(rewardReferral)
  reward({ caller, params }: Call<typeof rewardReferral>): Reply<typeof rewardReferral> {
    return this.rewards.reward(caller.id, params.referralId);
  }

  @Handles(declineReferral)
  decline({ caller, params, body }: Call<typeof declineReferral>): Reply<typeof declineReferral> {
    return this.rewards.decline(caller.id, params.referralId, body.reason);
  }
}
