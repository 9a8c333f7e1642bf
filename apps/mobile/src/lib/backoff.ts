const firstWaitMs = 1_000;
const longestWaitMs = 30_000;

/** Doubles with each failure. It is partly random, so that phones do not all return at once. */
export function backoffMs(failures: number): number {
  return Math.min(firstWaitMs * 2 ** failures, longestWaitMs) * (0.5 + Math.random() / 2);
}
