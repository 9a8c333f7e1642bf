import { Controller } from '@nestjs/common';
import { api } from '@seedha/api/contract';
import { Database, found, Handles, type Call, type Reply } from '../../platform';
import { Admins } from './admins.service';
import { Users } from './users.service';

const { chooseRole, updateAccount, getAdmin } = api.identity;

@Controller()
export class AccountController {
  constructor(
    private readonly db: Database,
    private readonly users: Users,
    private readonly admins: Admins,
  ) {}

  @Handles(chooseRole)
  chooseRole({ caller, body }: Call<typeof chooseRole>): Reply<typeof chooseRole> {
    return this.users.chooseRole(caller.id, body.role, body.referralCode);
  }

  @Handles(updateAccount)
  updateAccount({ caller, body }: Call<typeof updateAccount>): Reply<typeof updateAccount> {
    return this.users.update(this.db, caller.id, body);
  }

  @Handles(getAdmin)
  async getAdmin({ caller }: Call<typeof getAdmin>): Reply<typeof getAdmin> {
    return found(await this.admins.find(this.db, { id: caller.id }));
  }
}
