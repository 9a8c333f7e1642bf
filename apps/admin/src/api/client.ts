import { ApiError, createApiClient, type ErrorCode } from '@seedha/api';
import createQueryHooks from 'openapi-react-query';

/** The admin cookie signs every request. */
export const client = createApiClient({ origin: window.location.origin });

export const api = createQueryHooks(client);

export function isRefusal(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.problem.code === code;
}
