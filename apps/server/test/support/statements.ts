import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const samplePath = (name) => join(import.meta.dirname, '../fixtures/statements', name);
export const sample = (name) => readFileSync(samplePath(name), 'utf8');
export const expectedCredits = JSON.parse(sample('expected.json'));

/** A statement of `[utr, credit, debit]` rows, in rupees. */
export function statementOf(rows) {
  const lines = rows.map(
    ([utr, credit, debit = '']) => `05/01/2027,IMPS/${utr}/DEMO PAYER/DEMO BANK,${debit},${credit}`,
  );
  return ['Date,Narration,Debit,Credit', ...lines].join('\n');
}
