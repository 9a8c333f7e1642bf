import type { FormErrors } from '@mantine/form';
import { ApiError, type ErrorCode } from '@seedha/api';
import { describeIssue, type FieldProblem, type InputProblem } from '@seedha/domain';
import type { Words } from './en';

type Issue = Parameters<typeof describeIssue>[0];

interface RequestSchema {
  safeParse(values: unknown, options: { reportInput: true }): { error?: { issues: Issue[] } };
}

function describeField({ code, limit }: FieldProblem, { fields }: Words): string {
  if (code === 'too_long' && limit) return fields.tooLong(limit);
  const known: Partial<Record<InputProblem, string>> = fields.problems;
  return known[code] ?? fields.problems.invalid;
}

/** Checks a form with the schema that the server will check its request with. */
export function validateWith(schema: RequestSchema, words: Words): (values: unknown) => FormErrors {
  return (values) => {
    const issues = schema.safeParse(values, { reportInput: true }).error?.issues ?? [];
    const problems = issues.map(describeIssue);
    return Object.fromEntries(problems.map((each) => [each.field, describeField(each, words)]));
  };
}

export function describeError(error: unknown, { errors }: Words): string {
  if (!(error instanceof ApiError)) return errors.unreachable;
  const { code, triesLeft } = error.problem;
  if (code === 'code_wrong' && triesLeft !== undefined) return errors.triesLeft(triesLeft);
  const known: Partial<Record<ErrorCode, string>> = errors.refusals;
  return known[code] ?? errors.refusals.internal;
}
