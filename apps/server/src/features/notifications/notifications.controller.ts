import { Controller } from '@nestjs/common';
import { api } from '@seedha/api/contract';
import { Handles, type Call, type Reply } from '../../platform';
import { Inbox } from './inbox.service';
import { Pushes } from './pushes.service';

const { listNotifications, readNotification, readAllNotifications, registerPushToken } =
  api.notifications;

@Controller()
export class NotificationsController {
  constructor(
    private readonly inbox: Inbox,
    private readonly pushes: Pushes,
  ) {}

  @Handles(registerPushToken)
  registerPushToken({
    caller,
    body,
  }: Call<typeof registerPushToken>): Reply<typeof registerPushToken> {
    return this.pushes.register(caller, body.token);
  }

  @Handles(listNotifications)
  list({ caller, query }: Call<typeof listNotifications>): Reply<typeof listNotifications> {
    return this.inbox.list(caller.id, query);
  }

  @Handles(readNotification)
  read({ caller, params }: Call<typeof readNotification>): Reply<typeof readNotification> {
    return this.inbox.markRead(caller.id, { id: params.notificationId });
  }

  @Handles(readAllNotifications)
  readAll({ caller }: Call<typeof readAllNotifications>): Reply<typeof readAllNotifications> {
    return this.inbox.markRead(caller.id);
  }
}
