import { api, pathParameters } from '@seedha/api/contract';

export const operations = Object.values(api).flatMap((feature) => Object.entries(feature));

/**
 * The contract's operations by name: `as(brand).approveDraft({ dealId, version: 1 })`.
 * What is not in the path goes into the query or the body. A refusal throws.
 */
export function as(person) {
  const caller =
    (endpoint) =>
    async (args = {}) => {
      const inPath = pathParameters(endpoint);
      const rest = Object.fromEntries(
        Object.entries(args).filter(([name]) => !inPath.includes(name)),
      );
      const { data } = await (person.api ?? person).request(endpoint.method, endpoint.path, {
        params: { path: args, query: endpoint.query && rest },
        body: endpoint.body && rest,
      });
      return data;
    };
  return Object.fromEntries(operations.map(([name, endpoint]) => [name, caller(endpoint)]));
}

export const times = (count, act) => Promise.all(Array.from({ length: count }, (_, n) => act(n)));

/** How many of the calls were done, and how many were refused with each code. */
export async function tally(calls) {
  const counts = {};
  for (const { status, reason } of await Promise.allSettled(calls)) {
    const outcome = status === 'fulfilled' ? 'done' : (reason.problem?.code ?? String(reason));
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export async function noticesOf(person, kind) {
  const { items } = await as(person).listNotifications({ limit: 100 });
  return items.filter((notice) => notice.kind === kind);
}
