import { appPaths, transferRequest } from '@seedha/api';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { keepTyped, readTyped } from '@/api/typed';

/** Proxies refuse long addresses, so more deals than this stay in the tab, under a key. */
const mostInAddress = 40;

export function transferPath(dealIds: string[]): string {
  if (dealIds.length <= mostInAddress) return appPaths.transfer(dealIds);
  const key = `kept-${randomUUID()}`;
  keepTyped(key, dealIds);
  return appPaths.transfer([key]);
}

/** Undefined when the address names none, or its key belongs to another tab. */
export function useDealsInAddress(): string[] | undefined {
  const { deals = '' } = useLocalSearchParams<{ deals?: string }>();
  return transferRequest.shape.dealIds.safeParse(readTyped(deals) ?? deals.split(',')).data;
}
