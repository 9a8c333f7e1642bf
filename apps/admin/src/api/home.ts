import type { Schemas } from '@seedha/api';
import { groupDigits, limits, MINUTE_MS } from '@seedha/domain';
import { api } from './client';

export type QueueSizes = Schemas['DeskHome']['queues'];

export const homeQuery = api.queryOptions('get', '/admin/home', {}, { refetchInterval: MINUTE_MS });

export function formatQueueSize(size: number): string {
  return `${groupDigits(size)}${size >= limits.countedQueueRows ? '+' : ''}`;
}
