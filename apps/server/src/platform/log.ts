import type { Logger } from 'pino';

export type Log = Logger;

/** The injection token of the `Log`. */
export const LOG = Symbol('Log');
