import { ApiError, errors, type ErrorCode, type Problem } from '@seedha/api';
import { i18n } from '@/i18n';

/** The server's code for a refusal. Undefined when the server was not reached. */
export function errorCode(error: unknown): ErrorCode | undefined {
  return error instanceof ApiError ? error.problem.code : undefined;
}

/** True when the server said no, so that asking again would change nothing. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.problem.status < 500;
}

/** True when what was asked for no longer exists, or is no longer this account's to see. */
export function isGone(error: unknown): boolean {
  return isRefusal(error) && [403, 404].includes(error.problem.status);
}

/** A refusal that the app can make without asking the server. */
export function localRefusal(code: ErrorCode, limit?: number): ApiError {
  const [status, title] = errors[code];
  return new ApiError({ code, status, title, limit, requestId: '' });
}

/** Reads a failed reply that did not come through the client. */
export function errorFromBody(body: string): Error {
  try {
    const problem = JSON.parse(body) as Problem;
    if (problem.code in errors) return new ApiError(problem);
  } catch {
    // Not a problem document: something between here and the server answered.
  }
  return new Error('The server was not reached');
}

/** One sentence for the person, in their language. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('errors:unreachable');
  const { code, limit, triesLeft, retryAfterSeconds } = error.problem;
  if (code === 'code_wrong' && triesLeft) return i18n.t('errors:triesLeft', { count: triesLeft });
  if (code === 'rate_limited' && retryAfterSeconds) {
    return i18n.t('errors:waitMinutes', { count: Math.ceil(retryAfterSeconds / 60) });
  }
  if (code === 'file_too_large' && limit) {
    return i18n.t('errors:overMegabytes', { megabytes: Math.round(limit / 2 ** 20) });
  }
  // A newer server may know codes that this build does not.
  return i18n.t([`errors:api.${code}`, 'errors:api.internal']);
}
