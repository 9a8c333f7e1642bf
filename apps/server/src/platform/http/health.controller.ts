import { Controller, Get } from '@nestjs/common';
import { sql } from 'kysely';
import { AppError } from '../app-error';
import { Database } from '../database/database';
import { OpenTo } from './access';

@Controller()
@OpenTo('public')
export class HealthController {
  constructor(private readonly db: Database) {}

  @Get('healthz')
  alive(): { ok: true } {
    return { ok: true };
  }

  @Get('readyz')
  async ready(): Promise<{ ok: true }> {
    await sql`select 1`.execute(this.db).catch(() => {
      throw new AppError('provider_unavailable');
    });
    return { ok: true };
  }
}
