import type { Schemas } from '@seedha/api';

/** What differs by mode on the app's first screen. Each mode provides its own. */
export abstract class PublicConfig {
  abstract get(): Promise<Schemas['Config']>;
}
