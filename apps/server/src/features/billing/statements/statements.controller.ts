import { Controller } from '@nestjs/common';
import { api } from '@seedha/api/contract';
import { Handles, readFileBody, type Call, type Reply } from '../../../platform';
import { StatementMatching } from './matching.service';
import { readStatement } from './read-statement';

const { matchStatement, confirmMatches } = api.statements;

@Controller()
export class BankStatementsController {
  constructor(private readonly matching: StatementMatching) {}

  @Handles(matchStatement)
  async match({ request }: Call<typeof matchStatement>): Reply<typeof matchStatement> {
    const file = await readFileBody(request, matchStatement.fileBytes);
    return this.matching.compare(await readStatement(file));
  }

  @Handles(confirmMatches)
  async confirm({ caller, body }: Call<typeof confirmMatches>): Reply<typeof confirmMatches> {
    return { items: await this.matching.confirm(caller.id, body.matches) };
  }
}
