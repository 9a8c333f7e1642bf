import { Module } from '@nestjs/common';
import { FilesModule } from '../files';
import { IdentityModule } from '../identity';
import { NotificationsModule } from '../notifications';
import { BrandsController } from './brands.controller';
import { Brands } from './brands.service';
import { Organisations } from './organisations.service';
import { ReviewQueue } from './review-queue.service';
import { Submissions } from './submissions.service';

@Module({
  imports: [IdentityModule, FilesModule, NotificationsModule],
  controllers: [BrandsController],
  providers: [Brands, Organisations, ReviewQueue, Submissions],
  exports: [Organisations, ReviewQueue],
})
export class BrandsModule {}
