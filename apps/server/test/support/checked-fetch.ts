import { API_PREFIX } from '@seedha/api';
import { expect } from 'vitest';
import { z } from 'zod';
import { operations } from './calls';

const endpoints = operations.map(([, endpoint]) => endpoint);

/** Holds every reply against the contract: nothing missing, nothing mistyped and nothing extra. */
export async function checkedFetch(request) {
  const response = await fetch(request);
  const path = new URL(request.url).pathname.slice(API_PREFIX.length);
  const endpoint = endpoints.find(
    (candidate) =>
      candidate.method === request.method.toLowerCase() &&
      new RegExp(`^${candidate.path.replace(/\{\w+\}/g, '[0-9a-f-]{36}')}$`).test(path),
  );
  if (response.ok && endpoint?.reply) {
    const body = await response.clone().json();
    expect(JSON.parse(JSON.stringify(z.encode(endpoint.reply, body)))).toEqual(body);
  }
  return response;
}
