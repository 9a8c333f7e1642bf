import { Injectable } from '@nestjs/common';
import type { api } from '@seedha/api/contract';
import type { Gstr1File } from '@seedha/domain';
import { sql } from 'kysely';
import { csvOf, Database, type Reply } from '../../../platform';
import { Exports, type Content, type Export, type Source } from '../exports/exports.service';
import { b2csColumns, documentColumns, sacColumns, seriesColumns } from './columns';
import { documentsOf, sums } from './documents';

interface Request {
  month: string;
  file: Gstr1File;
}

function content({ month, file }: Request, { db, read }: Source): Content {
  const documents = documentsOf(db, month);
  switch (file) {
    case 'b2cs': {
      const byState = documents
        .select(['placeOfSupply', ...sums])
        .where('table', '=', file)
        .groupBy('placeOfSupply')
        .orderBy('placeOfSupply');
      return csvOf(b2csColumns, read(byState));
    }
    case 'hsn_b2b':
    case 'hsn_b2c': {
      const bySac = documents
        .select(['sac', ...sums])
        .where('buyerGstin', file === 'hsn_b2b' ? 'is not' : 'is', null)
        .groupBy('sac')
        .orderBy('sac');
      return csvOf(sacColumns, read(bySac));
    }
    case 'docs': {
      const bySeries = documents
        .select(({ fn }) => [
          'isNote',
          fn.min('number').as('first'),
          fn.max('number').as('last'),
          ...sums,
        ])
        .groupBy(['isNote', sql`rtrim(number, '0123456789')`])
        .orderBy('isNote');
      return csvOf(seriesColumns, read(bySeries));
    }
    default: {
      const listed = documents
        .selectAll()
        .where('table', '=', file)
        .orderBy('issuedAt')
        .orderBy('number');
      return csvOf(documentColumns[file], read(listed));
    }
  }
}

/** The monthly return of outward supplies. */
@Injectable()
export class Gstr1 {
  readonly file: Export<Request>;

  constructor(
    private readonly db: Database,
    exports: Exports,
  ) {
    this.file = exports.define('gstr1', {
      fileName: ({ month, file }) => `gstr1-${month}-${file}.csv`,
      content,
    });
  }

  async totals(month: string): Reply<typeof api.books.getGstr1> {
    const byTable = documentsOf(this.db, month)
      .select(['table', ...sums])
      .groupBy('table');
    return { tables: await byTable.execute() };
  }
}
