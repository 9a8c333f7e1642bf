import { addDays, HOUR_MS, istDay, later, type IstDay } from '@seedha/domain';

export type Step = () => Promise<unknown>;

const WAKING_HOURS = 13;
const morningOf = (day: IstDay): Date => new Date(`${day}T09:00:00+05:30`);

/** Steps are planned in any order, and then played in order of time. */
export class Timeline {
  readonly today: IstDay;
  private readonly steps: { daysAgo: number; step: Step }[] = [];

  constructor(private readonly present: Date) {
    this.today = istDay(present);
  }

  /** Today is from 1 down to 0 days ago, and yesterday from 2 down to 1. */
  at(daysAgo: number, step: Step): void {
    this.steps.push({ daysAgo, step });
  }

  async play(moveClockTo: (instant: Date) => void): Promise<void> {
    for (const { daysAgo, step } of this.steps.toSorted((a, b) => b.daysAgo - a.daysAgo)) {
      moveClockTo(this.instantOf(daysAgo));
      await step();
    }
  }

  /** Earlier days keep to waking hours. Today is squeezed into the two hours before the present. */
  private instantOf(daysAgo: number): Date {
    if (daysAgo <= 1) return later(this.present, -daysAgo * 2 * HOUR_MS);
    const wholeDays = Math.ceil(daysAgo);
    const morning = morningOf(addDays(this.today, 1 - wholeDays));
    return later(morning, (wholeDays - daysAgo) * WAKING_HOURS * HOUR_MS);
  }
}
