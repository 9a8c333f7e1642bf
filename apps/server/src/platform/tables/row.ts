import type { TableFaultCause } from '@seedha/api';
import { AppError } from '../app-error';

export interface TableRow {
  /** Only in a workbook of several sheets. */
  sheet?: string;
  /** Where the row starts, counted from 1 as an editor or a spreadsheet shows it. */
  line: number;
  cells: string[];
}

const SHOWN_CHARS = 60;
const PLAIN = /^[!-~]+(?: [!-~]+)*$/;

/** A cell without padding, look-alike forms, or the `="…"` and `'…` that keep digits as text. */
export function tidy(cell = ''): string {
  const text = PLAIN.test(cell)
    ? cell
    : cell
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .replace(/[\p{Pd}−]/gu, '-')
        .trim();
  return text.replace(/^="(.*)"$|^'/, '$1');
}

export function tableFault(
  cause: TableFaultCause,
  { sheet, line }: Partial<TableRow> = {},
  value?: string,
): AppError {
  return new AppError('table_unreadable', {
    fault: { cause, sheet, line, value: value?.slice(0, SHOWN_CHARS) },
  });
}
