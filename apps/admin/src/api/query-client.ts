import { ApiError } from '@seedha/api';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isRefusal } from './client';
import { homeQuery } from './home';
import { forgetSession } from './session';

function onError(error: Error): void {
  if (isRefusal(error, 'not_signed_in')) forgetSession(queryClient);
}

/** Any decision may have changed a queue's size. */
function recount(): void {
  void queryClient.invalidateQueries({ queryKey: homeQuery.queryKey });
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError }),
  mutationCache: new MutationCache({ onError, onSuccess: recount }),
  // Offline, fail and say so: a decision must not sit in a queue and fire later.
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failures, error): boolean => failures < 1 && !(error instanceof ApiError),
    },
    mutations: { networkMode: 'always' },
  },
});
