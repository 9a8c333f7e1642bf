import type { ErrorCode, ProblemDetails } from '@seedha/api';
import type { InputProblem } from '@seedha/domain';

/** A refusal that the caller gets as a problem document. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ProblemDetails = {},
  ) {
    super(code);
  }
}

export function fieldError(field: string, code: InputProblem): AppError {
  return new AppError('invalid_input', { fields: [{ field, code }] });
}

/** What does not exist and what is somebody else's get the same answer. */
export function found<T>(row: T | null | undefined): T {
  if (row === undefined || row === null) throw new AppError('not_found');
  return row;
}
