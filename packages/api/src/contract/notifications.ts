import { z } from 'zod';
import { notificationTopics } from '../push';
import { instant, pageOf, pageQuery, uuid } from './common';
import { endpoints } from './endpoint';

const notification = z
  .object({
    id: uuid,
    kind: z.string(),
    topic: z.enum(notificationTopics),
    title: z.string().describe('In the account’s language.'),
    body: z.string(),
    targetPath: z.string().describe('The screen that it opens.'),
    brandId: uuid
      .nullable()
      .describe('The workspace that the screen belongs to, for a brand’s team.'),
    createdAt: instant,
    readAt: instant.nullable(),
  })
  .meta({ id: 'Notification' });

export const notificationsApi = endpoints({
  registerPushToken: {
    method: 'put',
    path: '/me/push-token',
    summary: 'Send this session’s alerts to a device, until it signs out',
    body: z.object({ token: z.string().regex(/^[\x21-\x7e]{1,300}$/) }),
  },
  listNotifications: {
    method: 'get',
    path: '/notifications',
    summary: 'My notifications, newest first',
    query: pageQuery,
    reply: pageOf(notification),
  },
  readNotification: {
    method: 'post',
    path: '/notifications/{notificationId}/read',
    summary: 'Mark one as read',
  },
  readAllNotifications: {
    method: 'post',
    path: '/notifications/read-all',
    summary: 'Mark all as read',
  },
});
