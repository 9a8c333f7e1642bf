import { Module } from '@nestjs/common';
import { CreatorsModule } from '../creators';
import { NotificationsModule } from '../notifications';
import { ApplicationsController } from './applications.controller';
import { Applications } from './applications.service';
import { Applying } from './applying.service';
import { CampaignsController } from './campaigns.controller';
import { Campaigns } from './campaigns.service';
import { Feed } from './feed.service';

@Module({
  imports: [NotificationsModule, CreatorsModule],
  controllers: [CampaignsController, ApplicationsController],
  providers: [Applications, Applying, Campaigns, Feed],
  exports: [Applications, Feed],
})
export class CampaignsModule {}
