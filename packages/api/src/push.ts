import { z } from 'zod';

export const notificationTopics = ['account', 'application', 'deal', 'money', 'chat'] as const;
export type NotificationTopic = (typeof notificationTopics)[number];

/** The Android channels that the app creates. A push to any other channel shows nothing. */
export const pushChannels = [...notificationTopics, 'updates'] as const;
export type PushChannel = (typeof pushChannels)[number];

/** Android takes sound from the channel, so a quiet push needs a channel of its own. */
export function pushChannelOf(push: { topic: NotificationTopic; isQuiet: boolean }): PushChannel {
  return push.isQuiet ? 'updates' : push.topic;
}

/** A push's `data`: the screen that a tap opens, and the workspace that it belongs to. */
export const pushData = z.object({
  targetPath: z.string().regex(/^\/(?![/\\])/),
  brandId: z.string().nullable().default(null),
  /** The notification that a tap marks as read. */
  notificationId: z.string().optional(),
});
export type PushData = z.output<typeof pushData>;
