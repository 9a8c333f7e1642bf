import { Module } from '@nestjs/common';
import { BrandsModule } from '../brands';
import { CampaignsModule } from '../campaigns';
import { FilesModule } from '../files';
import { NotificationsModule } from '../notifications';
import { DealsController } from './deals.controller';
import { Deals } from './deals.service';
import { Drafts } from './drafts.service';
import { DealLifecycle } from './lifecycle.service';

@Module({
  imports: [FilesModule, NotificationsModule, BrandsModule, CampaignsModule],
  controllers: [DealsController],
  providers: [DealLifecycle, Deals, Drafts],
  exports: [DealLifecycle],
})
export class DealsModule {}
