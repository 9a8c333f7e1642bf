import { MutationCache, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { hideToast, showToast } from '@/ui/Toast';
import { describeError, errorCode, isGone, isRefusal } from './errors';
import { session, setSession } from './session';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** The screen shows the failure itself, so there is no toast. */
      quiet?: boolean;
      /** False for a write that changes nothing on screen, or removes what the screen shows. */
      refresh?: boolean;
    };
  }
}

function signOutIfRefused(error: unknown): void {
  if (errorCode(error) === 'not_signed_in') void setSession(null);
}

/** Shows a failed write, with Retry when trying again could help. */
export function toastFailure(error: unknown, retry: () => void): void {
  showToast(describeError(error), isRefusal(error) ? {} : { onRetry: retry });
}

// Offline, a request fails and says so. Left paused, a write could fire much later.
const networkMode = 'always';

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode,
      staleTime: 2_000,
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && !isRefusal(error) && onlineManager.isOnline(),
    },
    mutations: { networkMode },
  },
  queryCache: new QueryCache({
    onError: (error, query): void => {
      signOutIfRefused(error);
      // What was deleted or withdrawn from this account must not live on as a saved copy.
      if (isGone(error)) query.setState({ data: undefined });
    },
  }),
  mutationCache: new MutationCache({
    // Any save refreshes what is on screen and marks the rest stale. It stays pending until
    // then, so no screen shows its old state beside an idle button.
    onSuccess: (_data, _variables, _result, { meta }) =>
      queryClient.invalidateQueries({ refetchType: meta?.refresh === false ? 'none' : 'active' }),
    onError: (error, variables, _result, mutation): void => {
      signOutIfRefused(error);
      // A conflict means that the screen is out of date.
      if (isRefusal(error) && error.problem.status === 409) void queryClient.invalidateQueries();
      if (mutation.meta?.quiet) return;
      toastFailure(error, () => void mutation.execute(variables).catch(() => undefined));
    },
  }),
});

// The cache belongs to one account, and so does a write that a toast offers to retry.
session.subscribe(() => {
  queryClient.clear();
  hideToast();
});
