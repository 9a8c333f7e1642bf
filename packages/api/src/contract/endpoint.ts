import type { z } from 'zod';

export type Access = 'public' | 'user' | 'admin';

/** One operation of the API. The server, the OpenAPI document and the client all follow it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Below the API prefix. Each `{placeholder}` is a UUID. */
  path: `/${string}`;
  summary: string;
  /** Left out, it is `user`: routes need sign-in by default. */
  access?: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** In place of `body`: the body is a file, of at most this many bytes. */
  fileBytes?: number;
  /** Only the fields listed here leave the server. Left out, the answer is 204. */
  reply?: z.ZodType;
}

export type Endpoints = Record<string, Endpoint>;

/** Keeps each path's literal type, from which handlers learn their parameters. */
export function endpoints<const T extends Endpoints>(table: T): T {
  return table;
}

export function pathParameters(endpoint: Endpoint): string[] {
  return endpoint.path.match(/(?<=\{)\w+/g) ?? [];
}
