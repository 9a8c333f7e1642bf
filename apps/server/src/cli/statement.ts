import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { describeTableFault } from '@seedha/api';
import { formatRupees, groupDigits, limits } from '@seedha/domain';
import { readStatement, type Credit } from '../features/billing/statements/read-statement';
import { AppError } from '../platform/app-error';
import { OperatorError } from '../platform/operator-error';

const fileProblems: Partial<Record<string, string>> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'This is a folder, not a file.',
  EACCES: 'You may not read this file.',
};

async function creditsIn(path: string): Promise<Credit[]> {
  try {
    // One byte past the limit is enough to refuse the file.
    const bytes = await buffer(createReadStream(path, { end: limits.importBytes }));
    return (await readStatement(bytes)).credits;
  } catch (error) {
    const fault = error instanceof AppError ? error.details.fault : undefined;
    const problem = fault
      ? describeTableFault(fault)
      : fileProblems[(error as NodeJS.ErrnoException).code ?? ''];
    throw problem ? new OperatorError(`${path}: ${problem}`) : error;
  }
}

function asJson(credits: Credit[]): string {
  const rows = credits.map(({ date, paise, utr }) => `  ${JSON.stringify({ date, paise, utr })}`);
  return rows.length > 0 ? `[\n${rows.join(',\n')}\n]` : '[]';
}

function asTable(credits: Credit[]): string {
  if (credits.length === 0) return 'The statement has no credits.';
  const rupees = (paise: number): string => formatRupees(paise, { alwaysPaise: true });
  const total = rupees(credits.reduce((sum, credit) => sum + credit.paise, 0));
  const row = (date: string, amount: string, utr: string, narration: string): string =>
    [date.padEnd(10), amount.padStart(total.length), utr.padEnd(22), narration]
      .join('  ')
      .trimEnd();
  return [
    row('Date', 'Amount', 'UTR', 'Narration'),
    ...credits.map((each) => row(each.date, rupees(each.paise), each.utr ?? '-', each.narration)),
    row(
      'Total',
      total,
      `${groupDigits(credits.length)} credit${credits.length > 1 ? 's' : ''}`,
      '',
    ),
  ].join('\n');
}

export async function runStatement(path: string, { json }: { json?: boolean }): Promise<void> {
  console.log((json ? asJson : asTable)(await creditsIn(path)));
}
