import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { limits, MINUTE_MS } from '@seedha/domain';
import { tableFault, type TableRow } from './row';

const READER = fileURLToPath(new URL('workbook-reader.js', import.meta.url));
const READER_HEAP_MB = 512;
const MAX_TEXT_CHARS = 4 * limits.importBytes;

/**
 * The rows of every sheet. A small workbook can unpack to gigabytes, so it is opened in another
 * process, which runs out of memory or time without harming this one.
 */
export async function* workbookRows(bytes: Buffer): AsyncGenerator<TableRow> {
  const reader = spawn(process.execPath, [`--max-old-space-size=${READER_HEAP_MB}`, READER], {
    stdio: ['pipe', 'pipe', 'ignore'],
    env: {},
    timeout: 2 * MINUTE_MS,
  });
  const closed = once(reader, 'close');
  // If it stops listening early, its exit says why.
  reader.stdin.on('error', () => undefined).end(bytes);

  try {
    let chars = 0;
    for await (const json of createInterface({ input: reader.stdout })) {
      chars += json.length;
      if (chars > MAX_TEXT_CHARS || reader.killed) throw tableFault('unpacks_too_large');
      yield JSON.parse(json) as TableRow;
    }
    await closed;
    if (reader.signalCode) throw tableFault('unpacks_too_large');
    if (reader.exitCode !== 0) throw tableFault('damaged');
  } finally {
    reader.kill();
    reader.stdout.destroy();
  }
}
