import { type QueryClient, queryOptions } from '@tanstack/react-query';
import { client, isRefusal } from './client';

interface Admin {
  id: string;
  phone: string;
}

async function fetchAdmin(): Promise<Admin | null> {
  try {
    return (await client.GET('/admin/me')).data ?? null;
  } catch (error) {
    if (isRefusal(error, 'not_signed_in')) return null;
    throw error;
  }
}

/** The signed-in admin, or null. */
export const sessionQuery = queryOptions({ queryKey: ['session'], queryFn: fetchAdmin });

/** Shows sign-in, and drops all that the last admin could see. */
export function forgetSession(queryClient: QueryClient): void {
  queryClient.setQueryData(sessionQuery.queryKey, null);
  queryClient.removeQueries({ predicate: (query) => query.queryKey[0] !== 'session' });
}
