import createClient, { type Client, type ClientOptions } from 'openapi-fetch';
import { API_PREFIX } from './app-paths';
import type { Problem } from './errors';
import type { components, paths } from './generated/openapi';

export type ApiPaths = paths;
export type ApiClient = Client<paths>;
export type Schemas = components['schemas'];

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(readonly problem: Problem) {
    super(`${problem.code}: ${problem.title}`);
  }
}

export const FILE_BODY_TYPE = 'application/octet-stream';

/** The options of a call whose body is a file, which must not be turned into JSON. */
export function fileBody(file: Blob): {
  body: Blob;
  bodySerializer: () => Blob;
  headers: Record<string, string>;
} {
  return { body: file, bodySerializer: () => file, headers: { 'content-type': FILE_BODY_TYPE } };
}

export interface ApiClientOptions extends Omit<ClientOptions, 'baseUrl'> {
  origin: string;
  /** Left out in a browser, where the cookie signs requests. */
  token?: () => string | null | undefined;
}

/** A refusal throws `ApiError`. Anything else thrown means that the server was not reached. */
export function createApiClient({ origin, token, ...options }: ApiClientOptions): ApiClient {
  const client = createClient<paths>({ ...options, baseUrl: origin + API_PREFIX });
  client.use({
    onRequest({ request }): void {
      const bearer = token?.();
      if (bearer) request.headers.set('authorization', `Bearer ${bearer}`);
    },
    async onResponse({ response }): Promise<void> {
      if (response.ok) return;
      if (!response.headers.get('content-type')?.startsWith('application/problem+json')) {
        throw new Error(`Something between here and the server answered ${response.status}`);
      }
      throw new ApiError((await response.json()) as Problem);
    },
  });
  return client;
}
