import { DAY_MS, HOUR_MS } from '@seedha/domain';

export type Audience = 'user' | 'admin';

export const sessionLifetimeMs: Record<Audience, number> = {
  user: 180 * DAY_MS,
  admin: 12 * HOUR_MS,
};
