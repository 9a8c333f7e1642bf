import type { TableFaultCause } from '@seedha/api';
import { limits } from '@seedha/domain';
import { checkAlignment, delimitedRows, SEPARATORS } from './delimited';
import { tableFault, type TableRow } from './row';
import { workbookRows } from './workbook';

/** What one kind of import knows about its files. */
export interface TableFormat<Columns, Item> {
  /** The columns that this row names, if it is the header. */
  findColumns(row: TableRow): Columns | undefined;
  /** A row below the header. Titles, totals and notes give nothing. */
  readRow(row: TableRow, columns: Columns): Item | undefined;
  withoutHeader: TableFaultCause;
}

const ZIP = 'PK\x03\x04';
/** What else banks and people hand over: PDF, old or locked Excel, a web page, PNG and JPEG. */
const OTHER_KINDS = /^(?:%PDF|\xD0\xCF|(?:\xEF\xBB\xBF)?\s*<|\x89PNG|\xFF\xD8)/;

const MAX_TITLE_LINES = 200;
/** Blank rows and notes are not counted against the limit, but they cannot be endless either. */
const MAX_LINES = 4 * limits.importRows;

const isBlank = ({ cells }: TableRow): boolean => cells.every((cell) => !cell.trim());
/** Unlike a header or a line of small print, it has a cell that is a number or a date. */
const holdsFigures = ({ cells }: TableRow): boolean =>
  cells.some((cell) => /\d/.test(cell) && !/\p{L}{4}/u.test(cell));

/** Gives nothing if no header is found. A later header, as on a new page or sheet, takes over. */
async function readRows<Columns, Item>(
  rows: AsyncIterable<TableRow>,
  format: TableFormat<Columns, Item>,
  separator?: string,
): Promise<Item[] | undefined> {
  const items: Item[] = [];
  let table: { header: TableRow; columns: Columns } | undefined;
  let lines = 0;
  for await (const row of rows) {
    if (++lines > MAX_LINES) throw tableFault('too_many_rows');
    if (!table && lines > MAX_TITLE_LINES) return undefined;
    if (isBlank(row)) continue;

    const columns = table && holdsFigures(row) ? undefined : format.findColumns(row);
    if (columns) table = { header: row, columns };
    else if (table) {
      if (separator && holdsFigures(row)) checkAlignment(row, table.header, separator);
      const item = format.readRow(row, table.columns);
      if (item !== undefined && items.push(item) > limits.importRows)
        throw tableFault('too_many_rows');
    }
  }
  return table && items;
}

/** The separator is the one that makes a header appear. */
async function readText<Columns, Item>(
  bytes: Buffer,
  format: TableFormat<Columns, Item>,
): Promise<Item[] | undefined> {
  for (const separator of SEPARATORS) {
    const items = await readRows(delimitedRows(bytes, separator), format, separator);
    if (items) return items;
  }
  return undefined;
}

/** Reads separated text or XLSX, whatever the file is called. A refusal is `table_unreadable`. */
export async function readTable<Columns, Item>(
  bytes: Buffer,
  format: TableFormat<Columns, Item>,
): Promise<Item[]> {
  if (bytes.length === 0) throw tableFault('empty');
  if (bytes.length > limits.importBytes) throw tableFault('too_large');

  const start = bytes.toString('latin1', 0, 64);
  if (OTHER_KINDS.test(start)) throw tableFault('not_a_table');
  const items = start.startsWith(ZIP)
    ? await readRows(workbookRows(bytes), format)
    : await readText(bytes, format);
  if (!items) throw tableFault(format.withoutHeader);
  return items;
}
