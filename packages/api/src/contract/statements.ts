import { limits } from '@seedha/domain';
import { z } from 'zod';
import { id } from '../requests/common';
import { day, paise, uuid } from './common';
import { endpoints } from './endpoint';

const credit = z
  .object({
    line: z.int(),
    date: day,
    paise,
    utr: z.string().nullable(),
    narration: z.string(),
  })
  .meta({ id: 'StatementCredit' });

const reportedCredit = credit
  .extend({
    transferId: uuid,
    payerName: z.string(),
    expectedPaise: paise.describe('What the transfer waits for, or what it was confirmed with.'),
    isConfirmed: z.boolean(),
    finding: z.enum(['match', 'amount_differs', 'utr_repeated']),
  })
  .meta({ id: 'ReportedCredit' });

const totals = z.object({ count: z.int(), paise });
const FIRST_FEW = `The first ${limits.bulkRows}, in the file’s order.`;
const reportedCredits = totals.extend({ items: z.array(reportedCredit).describe(FIRST_FEW) });

const statementReport = z
  .object({
    period: z.object({ from: day, to: day }).nullable().describe('Of the credits.'),
    matches: reportedCredits,
    differences: reportedCredits,
    confirmed: reportedCredits,
    unknown: totals.extend({ items: z.array(credit).describe(FIRST_FEW) }),
  })
  .meta({ id: 'StatementReport' });

const confirmation = z
  .object({
    transferId: uuid,
    outcome: z
      .enum(['settled', 'short', 'already_decided', 'not_found', 'failed'])
      .describe('`short`: recorded and held, being less than is owed. `failed`: safe to repeat.'),
  })
  .meta({ id: 'MatchConfirmation' });

export const statementsApi = endpoints({
  matchStatement: {
    method: 'post',
    path: '/admin/bank-statements/match',
    summary:
      'Compare a bank statement (CSV, tab-separated or XLSX) with reported transfers. Nothing changes, and the file is not kept',
    access: 'admin',
    fileBytes: limits.importBytes,
    reply: statementReport,
  },
  confirmMatches: {
    method: 'post',
    path: '/admin/bank-statements/confirm',
    summary: 'Confirm many transfers, each on its own, so that one refusal stops no other',
    access: 'admin',
    body: z.object({
      matches: z
        .array(z.object({ transferId: id, receivedPaise: paise.positive() }))
        .min(1)
        .max(limits.bulkRows),
    }),
    reply: z.object({ items: z.array(confirmation) }),
  },
});
