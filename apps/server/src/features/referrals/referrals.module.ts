import { Module } from '@nestjs/common';
import { BillingModule } from '../billing';
import { DealsModule } from '../deals';
import { IdentityModule } from '../identity';
import { NotificationsModule } from '../notifications';
import { Invitations } from './invitations.service';
import { Qualifying } from './qualifying.service';
import { ReferralsController } from './referrals.controller';
import { Rewards } from './rewards.service';

@Module({
  imports: [IdentityModule, NotificationsModule, DealsModule, BillingModule],
  controllers: [ReferralsController],
  providers: [Invitations, Qualifying, Rewards],
})
export class ReferralsModule {}
