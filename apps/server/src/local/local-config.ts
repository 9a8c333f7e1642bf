import { Injectable } from '@nestjs/common';
import type { Schemas } from '@seedha/api';
import { PublicConfig } from '../features/overview';
import { Database } from '../platform';
import { sampleAccounts } from '../sample/accounts';

@Injectable()
export class LocalConfig extends PublicConfig {
  constructor(private readonly db: Database) {
    super();
  }

  async get(): Promise<Schemas['Config']> {
    const { sampleState } = await this.db
      .selectFrom('installation')
      .select('sampleState')
      .executeTakeFirstOrThrow();
    return { mode: 'local', sampleAccounts: sampleState === 'loaded' ? sampleAccounts : [] };
  }
}
