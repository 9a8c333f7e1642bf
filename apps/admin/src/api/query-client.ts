import { ApiError } from '@seedha/api';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isRefusal } from './client';
import { forgetSession } from './session';

function onError(error: Error): void {
  if (isRefusal(error, 'not_signed_in')) forgetSession(queryClient);
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError }),
  mutationCache: new MutationCache({ onError }),
  // Offline, fail and say so: a decision must not sit in a queue and fire later.
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failures, error): boolean => failures < 1 && !(error instanceof ApiError),
    },
    mutations: { networkMode: 'always' },
  },
});
