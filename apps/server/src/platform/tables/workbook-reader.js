// A program of its own: an XLSX file on standard input becomes one line of JSON for each row.
// It is JavaScript, so that it runs unbuilt as well.
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import readWorkbook from 'read-excel-file/node';

const MAX_UNPACKED_BYTES = 320 * 1024 * 1024;
const EXCEL_DIGITS = 15;

// Unpacked parts lie outside the heap, where Node's own limit does not see them.
setInterval(() => {
  if (process.memoryUsage().arrayBuffers > MAX_UNPACKED_BYTES) process.kill(process.pid, 'SIGKILL');
}, 10).unref();

/**
 * @param {unknown} value
 * @returns {string}
 */
function asText(value) {
  // A date cell has no zone, and its fraction of a day can fall just short of the second.
  if (value instanceof Date) return new Date(value.getTime() + 500).toJSON()?.slice(0, 19) ?? '';
  if (typeof value === 'number') return String(Number(value.toPrecision(EXCEL_DIGITS)));
  return String(value ?? '');
}

const sheets = await readWorkbook(await buffer(process.stdin));
for (const { sheet, data } of sheets) {
  for (const [index, values] of data.entries()) {
    if (values.every((value) => value === null)) continue;
    const row = { ...(sheets.length > 1 && { sheet }), line: index + 1, cells: values.map(asText) };
    if (!process.stdout.write(`${JSON.stringify(row)}\n`)) await once(process.stdout, 'drain');
  }
}
