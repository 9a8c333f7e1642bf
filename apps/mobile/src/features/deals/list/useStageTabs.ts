import type { DealStage } from '@seedha/domain';
import { router, useLocalSearchParams } from 'expo-router';

export type StageTab = DealStage | 'all' | 'applied';

export interface StageTabs<Tab extends StageTab> {
  all: readonly Tab[];
  current: Tab;
  choose: (tab: StageTab) => void;
}

/** Keeps the chosen tab in the address, under `param`. Without a known one, it is the first. */
export function useStageTabs<Tab extends StageTab>(
  param: string,
  all: readonly [Tab, ...Tab[]],
): StageTabs<Tab> {
  const named = useLocalSearchParams()[param];
  return {
    all,
    current: all.find((tab) => tab === named) ?? all[0],
    choose: (tab) => router.setParams({ [param]: tab }),
  };
}
