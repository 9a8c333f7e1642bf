import { Module } from '@nestjs/common';
import { FilesModule } from '../files';
import { IdentityModule } from '../identity';
import { NotificationsModule } from '../notifications';
import { BrandsController } from './brands.controller';
import { Brands } from './brands.service';
import { Organisations } from './organisations.service';
import { ReviewQueue } from './review-queue.service';
import { Submissions } from './submissions.service';
import { ActivityLog } from './team/activity-log.service';
import { Invitations } from './team/invitations.service';
import { TeamController } from './team/team.controller';
import { Teammates } from './team/teammates.service';

@Module({
  imports: [IdentityModule, FilesModule, NotificationsModule],
  controllers: [BrandsController, TeamController],
  providers: [ActivityLog, Invitations, Teammates, Brands, Organisations, ReviewQueue, Submissions],
  exports: [ActivityLog, Invitations, Organisations, ReviewQueue],
})
export class BrandsModule {}
