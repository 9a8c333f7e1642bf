import { Injectable } from '@nestjs/common';
import type { Language, UserRole } from '@seedha/domain';
import {
  AppError,
  Clock,
  Database,
  newId,
  query,
  type Db,
  type Row,
  type Tx,
} from '../../platform';

export type User = Pick<Row<'users'>, 'id' | 'phone' | 'name' | 'role' | 'language'>;

const userById = query((db, { id }: { id: string }) =>
  db.selectFrom('users').select(['id', 'phone', 'name', 'role', 'language']).where('id', '=', id),
);

@Injectable()
export class Users {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  get(db: Db, id: string): Promise<User> {
    return userById.one(db, { id });
  }

  async requireRole<Role extends UserRole>(
    db: Db,
    id: string,
    roles: readonly Role[],
  ): Promise<Role> {
    const user = await this.get(db, id);
    const role = roles.find((allowed) => allowed === user.role);
    if (!role) throw new AppError(user.role ? 'role_forbidden' : 'setup_incomplete');
    return role;
  }

  async findOrCreate(tx: Tx, phone: string, language: Language): Promise<string> {
    const user = await tx
      .insertInto('users')
      .values({ id: newId(), phone, language, createdAt: this.clock.now() })
      .onConflict((row) => row.column('phone').doUpdateSet({ phone }))
      .returning('id')
      .executeTakeFirstOrThrow();
    return user.id;
  }

  async chooseRole(id: string, role: UserRole): Promise<void> {
    await this.db
      .updateTable('users')
      .set({ role, consentedAt: this.clock.now() })
      .where('id', '=', id)
      .where('role', 'is', null)
      .execute();
    if ((await this.get(this.db, id)).role !== role) throw new AppError('role_already_chosen');
  }

  async update(db: Db, id: string, changes: { name?: string; language?: Language }): Promise<void> {
    if (changes.name === undefined && changes.language === undefined) return;
    await db.updateTable('users').set(changes).where('id', '=', id).execute();
  }
}
