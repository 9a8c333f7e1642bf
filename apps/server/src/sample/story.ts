import { setTimeout as sleep } from 'node:timers/promises';
import type { Jobs } from '../platform';
import type { Actors, BrandPerson } from './actors';
import type { Person } from './person';
import type { Timeline } from './timeline';

const PATIENCE_MS = 60_000;

/** What earlier steps have made, by the key under which it was planned. */
export class Register<T> extends Map<string, T> {
  of(key: string): T {
    const made = this.get(key);
    if (made === undefined) throw new Error(`The sample needs ${key} before it is made`);
    return made;
  }
}

export interface Story {
  actors: Actors;
  timeline: Timeline;
  jobs: Pick<Jobs, 'sweepNow' | 'drop'>;
  /** By phone. */
  creators: Register<Person>;
  brands: Register<BrandPerson>;
  /** Ids, by title. */
  campaigns: Register<string>;
}

/** Puts its steps on the timeline. All chance comes from seeded dice, so the sample never varies. */
export type Chapter = (story: Story) => void;

/** Holds the clock back until a background job has done its part. */
export async function until(what: string, hasHappened: () => Promise<boolean>): Promise<void> {
  const deadline = Date.now() + PATIENCE_MS;
  while (!(await hasHappened())) {
    if (Date.now() > deadline) throw new Error(`The sample waited in vain for ${what}`);
    await sleep(10);
  }
}
