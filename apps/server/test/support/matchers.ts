import { expect } from 'vitest';

expect.extend({
  /** `await expect(call).toBeRefused('not_found')`, with any further fields of the problem. */
  async toBeRefused(call, code, details = {}) {
    const actual = await call.then(
      () => 'no refusal',
      (error) => error.problem ?? Promise.reject(error),
    );
    const expected = { code, ...details };
    return {
      pass: this.equals(actual, expect.objectContaining(expected)),
      message: () => `expected the call to be refused with ${code}`,
      actual,
      expected,
    };
  },
});
