import { createHash } from 'node:crypto';

/** Chance that repeats: the same seed gives the same throws on every machine. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: string) {}

  /** From `low` up to, but not including, `high`. */
  between(low: number, high: number): number {
    const digest = createHash('sha256').update(`${this.seed}#${this.throws++}`).digest();
    return low + (high - low) * (digest.readUInt32BE() / 2 ** 32);
  }

  chance(probability: number): boolean {
    return this.between(0, 1) < probability;
  }

  /** A `skew` above 1 favours the first choices. */
  pick<T>(choices: readonly T[], skew = 1): T {
    const choice = choices[Math.floor(choices.length * this.between(0, 1) ** skew)];
    if (choice === undefined) throw new Error('There is nothing to pick from');
    return choice;
  }
}
