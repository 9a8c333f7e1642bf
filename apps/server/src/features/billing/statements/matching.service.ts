import { setImmediate } from 'node:timers/promises';
import { Inject, Injectable } from '@nestjs/common';
import type { Schemas } from '@seedha/api';
import { limits } from '@seedha/domain';
import { anyOf, AppError, Database, LOG, query, type Log } from '../../../platform';
import { Confirmations } from '../transfers/confirmations.service';
import { paymentsWithPayer, withWhatIsOwed } from '../transfers/owed-payments';
import type { Credit, Statement } from './read-statement';

type Report = Schemas['StatementReport'];
type Finding = Schemas['ReportedCredit']['finding'];
type Outcome = Schemas['MatchConfirmation']['outcome'];

interface Transfer {
  transferId: string;
  payerName: string;
  expectedPaise: number;
  isConfirmed: boolean;
}

interface Group<Item> {
  count: number;
  paise: number;
  items: Item[];
}

const CREDITS_PER_LOOKUP = 1000;

const transfersWithUtrs = query((db, { utrs }: { utrs: string[] }) =>
  paymentsWithPayer(db)
    .innerJoin('transfers', 'transfers.paymentId', 'payments.id')
    .leftJoin('receipts', 'receipts.reference', 'transfers.utr')
    .select([
      'transfers.id as transferId',
      'transfers.utr',
      'receipts.amountPaise as receivedPaise',
    ])
    .where('transfers.utr', '=', anyOf(utrs))
    .where('transfers.status', '<>', 'rejected'),
);

function findingOf(credit: Credit, transfer: Transfer, isRepeated: boolean): Finding {
  if (isRepeated) return 'utr_repeated';
  return credit.paise === transfer.expectedPaise ? 'match' : 'amount_differs';
}

const emptyGroup = (): Group<never> => ({ count: 0, paise: 0, items: [] });

/** Every credit is counted, but only the first are listed, so the reply stays small. */
function add<Item extends Credit>(group: Group<Item>, credit: Item): void {
  group.paise += credit.paise;
  if (++group.count <= limits.bulkRows) group.items.push(credit);
}

function periodOf(credits: Credit[]): Report['period'] {
  const days = [...new Set(credits.map((credit) => credit.date))].sort();
  const [from, to] = [days[0], days.at(-1)];
  return from && to ? { from, to } : null;
}

@Injectable()
export class StatementMatching {
  constructor(
    private readonly db: Database,
    private readonly confirmations: Confirmations,
    @Inject(LOG) private readonly log: Log,
  ) {}

  async compare({ credits, repeatedUtrs }: Statement): Promise<Report> {
    const report: Report = {
      period: periodOf(credits),
      matches: emptyGroup(),
      differences: emptyGroup(),
      confirmed: emptyGroup(),
      unknown: emptyGroup(),
    };
    for (let start = 0; start < credits.length; start += CREDITS_PER_LOOKUP) {
      const batch = credits.slice(start, start + CREDITS_PER_LOOKUP);
      const transfers = await this.transfersByUtr(batch.flatMap(({ utr }) => utr ?? []));
      for (const credit of batch) {
        const utr = credit.utr ?? '';
        const transfer = transfers.get(utr);
        if (transfer) {
          const finding = findingOf(credit, transfer, repeatedUtrs.has(utr));
          const agreeing = transfer.isConfirmed ? report.confirmed : report.matches;
          add(finding === 'match' ? agreeing : report.differences, {
            ...credit,
            ...transfer,
            finding,
          });
        } else add(report.unknown, credit);
      }
      // The embedded database answers without ever letting another request in.
      await setImmediate();
    }
    return report;
  }

  async confirm(
    adminId: string,
    matches: { transferId: string; receivedPaise: number }[],
  ): Promise<Schemas['MatchConfirmation'][]> {
    const confirmations = [];
    for (const { transferId, receivedPaise } of matches) {
      const outcome = await this.confirmOne(adminId, transferId, receivedPaise);
      confirmations.push({ transferId, outcome });
      await setImmediate();
    }
    return confirmations;
  }

  private async confirmOne(
    adminId: string,
    transferId: string,
    received: number,
  ): Promise<Outcome> {
    try {
      const payment = await this.confirmations.confirm(adminId, transferId, { received });
      return payment.status === 'succeeded' ? 'settled' : 'short';
    } catch (error) {
      const code = error instanceof AppError ? error.code : undefined;
      if (code === 'already_decided' || code === 'not_found') return code;
      this.log.error({ err: error, transferId }, 'A matched transfer could not be confirmed');
      return 'failed';
    }
  }

  private async transfersByUtr(utrs: string[]): Promise<Map<string, Transfer>> {
    const rows = await withWhatIsOwed(this.db, await transfersWithUtrs.all(this.db, { utrs }));
    return new Map(
      rows.map(({ utr, transferId, legalName, receivedPaise, expectedPaise }) => [
        utr,
        {
          transferId,
          payerName: legalName,
          expectedPaise: receivedPaise ?? expectedPaise,
          isConfirmed: receivedPaise !== null,
        },
      ]),
    );
  }
}
