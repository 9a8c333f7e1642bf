import { Module } from '@nestjs/common';
import { BrandsModule } from '../brands';
import { CreatorsModule } from '../creators';
import { NotificationsModule } from '../notifications';
import { ApplicationsController } from './applications.controller';
import { Applications } from './applications.service';
import { Applying } from './applying.service';
import { CampaignsController } from './campaigns.controller';
import { Campaigns } from './campaigns.service';
import { Feed } from './feed.service';
import { Listings } from './listings.service';

@Module({
  imports: [NotificationsModule, CreatorsModule, BrandsModule],
  controllers: [CampaignsController, ApplicationsController],
  providers: [Applications, Applying, Campaigns, Feed, Listings],
  exports: [Applications, Feed],
})
export class CampaignsModule {}
