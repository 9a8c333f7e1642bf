import { Injectable } from '@nestjs/common';
import { later } from '@seedha/domain';
import { sql } from 'kysely';
import { AppError } from './app-error';
import { Clock } from './clock';
import { Database, type Db } from './database/database';
import { Jobs } from './jobs/jobs';

export interface Allowance {
  name: string;
  times: number;
  perMs: number;
}

const keyOf = (allowance: Allowance, subject: string): string => `${allowance.name}:${subject}`;

export function secondsUntil(instant: Date, now: Date): number {
  return Math.max(1, Math.ceil((instant.getTime() - now.getTime()) / 1000));
}

@Injectable()
export class RateLimiter {
  constructor(
    private readonly clock: Clock,
    db: Database,
    jobs: Jobs,
  ) {
    jobs.every('hour', 'rate-limits.sweep', () =>
      db.deleteFrom('rateLimits').where('resetsAt', '<=', clock.now()).execute(),
    );
  }

  /** Uses the allowance once, or refuses. */
  async take(db: Db, allowance: Allowance, subject: string): Promise<void> {
    const now = this.clock.now();
    const hasReset = sql`rate_limits.resets_at <= ${now}`;
    const { used, resetsAt } = await db
      .insertInto('rateLimits')
      .values({ key: keyOf(allowance, subject), used: 1, resetsAt: later(now, allowance.perMs) })
      .onConflict((row) =>
        row.column('key').doUpdateSet({
          used: sql`case when ${hasReset} then 1 else rate_limits.used + 1 end`,
          resetsAt: sql`case when ${hasReset} then excluded.resets_at else rate_limits.resets_at end`,
        }),
      )
      .returning(['used', 'resetsAt'])
      .executeTakeFirstOrThrow();
    if (used > allowance.times) {
      throw new AppError('rate_limited', {
        limit: allowance.times,
        retryAfterSeconds: secondsUntil(resetsAt, now),
      });
    }
  }

  async reset(db: Db, allowance: Allowance, subject: string): Promise<void> {
    await db.deleteFrom('rateLimits').where('key', '=', keyOf(allowance, subject)).execute();
  }
}
