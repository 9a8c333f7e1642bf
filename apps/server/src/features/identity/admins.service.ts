import { Injectable } from '@nestjs/common';
import { Clock, newId, type Db, type Row, type Tx } from '../../platform';

type Admin = Pick<Row<'admins'>, 'id' | 'phone'>;

/** Admins are made only from the command line. Answers false if the number already was one. */
export async function addAdmin(db: Db, phone: string, now: Date): Promise<boolean> {
  const added = await db
    .insertInto('admins')
    .values({ id: newId(), phone, createdAt: now })
    .onConflict((row) => row.doNothing())
    .returning('id')
    .executeTakeFirst();
  return added !== undefined;
}

@Injectable()
export class Admins {
  constructor(private readonly clock: Clock) {}

  find(db: Db, key: Pick<Admin, 'id'> | Pick<Admin, 'phone'>): Promise<Admin | undefined> {
    return db
      .selectFrom('admins')
      .select(['id', 'phone'])
      .where((eb) => eb.and(key))
      .executeTakeFirst();
  }

  async logAction(
    tx: Tx,
    entry: Pick<Row<'adminLog'>, 'adminId' | 'action' | 'subjectId' | 'reason'>,
  ): Promise<void> {
    await tx
      .insertInto('adminLog')
      .values({ id: newId(), ...entry, at: this.clock.now() })
      .execute();
  }
}
