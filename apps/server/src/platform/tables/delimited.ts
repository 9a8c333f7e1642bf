import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';
import { tableFault, type TableRow } from './row';

export const SEPARATORS = [',', '\t', ';', '|'];

const SLICE_BYTES = 32 * 1024;
const LINE_END = /\r\n|\r|\n/g;

/** Other requests get their turn between slices. */
async function* slicesOf(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    const slice = bytes.subarray(start, start + SLICE_BYTES);
    const isOneEndlessLine =
      slice.length === SLICE_BYTES && !slice.includes('\n') && !slice.includes('\r');
    if (isOneEndlessLine) throw tableFault('not_a_table');
    yield slice;
    await setImmediate();
  }
}

const lineEndsIn = (cell: string): number => cell.match(LINE_END)?.length ?? 0;

/** Every row of the text, blank ones too. */
export async function* delimitedRows(bytes: Buffer, delimiter: string): AsyncGenerator<TableRow> {
  let parsedUpTo = 1;
  const lines: number[] = [];
  const parser = parse({
    bom: true,
    // `ltrim` would do for the space before a quoted cell, but it garbles UTF-16.
    delimiter: [`${delimiter} `, delimiter],
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: 2 * SLICE_BYTES,
    // Counted here, since a failure discards rows that were parsed and not yet read.
    on_record(cells: string[]): string[] {
      lines.push(parsedUpTo);
      parsedUpTo += cells.reduce((sum, cell) => sum + lineEndsIn(cell), 1);
      return cells;
    },
  });
  Readable.from(slicesOf(bytes), { highWaterMark: 1 })
    .on('error', (error) => parser.destroy(error))
    .pipe(parser);

  try {
    let index = 0;
    for await (const cells of parser as AsyncIterable<string[]>)
      yield { line: lines[index++] ?? parsedUpTo, cells };
  } catch (error) {
    throw error instanceof CsvError ? tableFault('stray_quote', { line: parsedUpTo }) : error;
  }
}

/** Refuses a row whose cells a stray separator or quotation mark has moved. */
export function checkAlignment(row: TableRow, header: TableRow, delimiter: string): void {
  const width = header.cells.length;
  if (row.cells.length > width) {
    const named = header.cells.findLastIndex((name) => name.trim()) + 1;
    if (row.cells.slice(named).some((cell) => cell.trim())) throw tableFault('extra_cells', row);
  }
  const holdsAnotherRow = (cell: string): boolean =>
    lineEndsIn(cell) > 0 && cell.split(delimiter).length >= width - 1;
  if (row.cells.some(holdsAnotherRow)) throw tableFault('stray_quote', row);
}
