import { Module } from '@nestjs/common';
import { Inbox } from './inbox.service';
import { NotificationsController } from './notifications.controller';
import { Notifier } from './notifier.service';

@Module({
  controllers: [NotificationsController],
  providers: [Inbox, Notifier],
  exports: [Inbox, Notifier],
})
export class NotificationsModule {}
