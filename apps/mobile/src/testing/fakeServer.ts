import { API_PREFIX, errors, type ErrorCode, type ProblemDetails } from '@seedha/api';
import { api, type Endpoint } from '@seedha/api/contract';

export interface Call {
  /** As sent, before the schema normalised it. */
  body: unknown;
  params: Record<string, string>;
  query: Record<string, string>;
  token: string | undefined;
}

/** Keyed by the contract's operation names, or by a path outside the API such as `/local/codes`. */
export type Handlers = Record<string, (call: Call) => unknown>;

const endpoints = Object.values(api).flatMap((feature) => Object.entries<Endpoint>(feature));

const reply = (status: number, type: string, body: unknown) =>
  new Response(JSON.stringify(body), { status, headers: { 'content-type': type } });

/** Return this from a handler to refuse. Throw to play an unreachable server. */
export function refuse(code: ErrorCode, details: ProblemDetails = {}) {
  const [status, title] = errors[code];
  return reply(status, 'application/problem+json', {
    code,
    status,
    title,
    requestId: 'test',
    ...details,
  });
}

function findRoute(method: string, path: string, handlers: Handlers) {
  for (const [name, endpoint] of endpoints) {
    const pattern = `^${API_PREFIX}${endpoint.path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`;
    const match = endpoint.method === method.toLowerCase() && new RegExp(pattern).exec(path);
    if (match) return { name, endpoint, params: { ...match.groups } };
  }
  return { name: Object.keys(handlers).find((key) => path.startsWith(key)) ?? path, params: {} };
}

/** Replaces `fetch`, and holds each request to the contract. Without a handler the answer is `not_found`. */
export function fakeServer(handlers: Handlers) {
  const log: ({ name: string } & Call)[] = [];
  globalThis.fetch = async (input) => {
    const request = new Request(input);
    const url = new URL(request.url);
    const { name, endpoint, params } = findRoute(request.method, url.pathname, handlers);
    const call = {
      body: JSON.parse((await request.text()) || 'null'),
      params,
      query: Object.fromEntries(url.searchParams),
      token: request.headers.get('authorization')?.replace('Bearer ', ''),
    };
    log.push({ name, ...call });

    if (endpoint && endpoint.access !== 'public' && !call.token) return refuse('not_signed_in');
    if (endpoint?.body?.safeParse(call.body).error) return refuse('invalid_input');
    if (endpoint?.query?.safeParse(call.query).error) return refuse('invalid_input');
    const answer = handlers[name] ? await handlers[name](call) : refuse('not_found');
    if (answer instanceof Response) return answer;
    return endpoint && !endpoint.reply
      ? new Response(null, { status: 204 })
      : reply(200, 'application/json', answer);
  };
  return { calls: (name: string) => log.filter((call) => call.name === name) };
}
