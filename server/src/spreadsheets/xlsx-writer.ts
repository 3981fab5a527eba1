import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Worker } from 'node:worker_threads';

export const XLSX_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const WORKER_URL = new URL('./xlsx-worker.js', import.meta.url);
// ExcelJS ignores backpressure from its compressor, so a batch is kept smaller than what that takes in one turn.
const BATCH_CHARACTER_COUNT = 32_000;
const CELL_MARKUP_CHARACTER_COUNT = 60;

/** A string is always a text cell. A spreadsheet has no time zones, so a `Date` shows its UTC fields. */
export type SpreadsheetCell = string | number | Date | null;

export interface SpreadsheetColumn {
  header: string;
  /** Defaults to `text`. */
  format?: 'text' | 'number' | 'date' | 'dateTime';
  /** In characters. */
  width?: number;
}

export interface Spreadsheet {
  /** At most 31 characters, and none of `\/?*[]:`. */
  name: string;
  columns: SpreadsheetColumn[];
  /** Read lazily, so a generator can page through a table. */
  rows: Iterable<SpreadsheetCell[]> | AsyncIterable<SpreadsheetCell[]>;
}

function estimateCharacterCount(row: SpreadsheetCell[]): number {
  return row.length * CELL_MARKUP_CHARACTER_COUNT + row.filter((cell) => typeof cell === 'string').join('').length;
}

async function* generateBatches(rows: Spreadsheet['rows']): AsyncGenerator<SpreadsheetCell[][], void> {
  let batch: SpreadsheetCell[][] = [];
  let characterCount = 0;
  for await (const row of rows) {
    batch.push(row);
    characterCount += estimateCharacterCount(row);
    if (characterCount < BATCH_CHARACTER_COUNT) continue;
    yield batch;
    batch = [];
    characterCount = 0;
  }
  yield batch;
}

/**
 * Streams a one-sheet workbook at the pace of its reader. Destroying the stream stops the reading of `rows`.
 * A worker thread writes the file, because loading ExcelJS alone blocks the event loop for about 250 ms.
 */
export function createXlsxStream({ name, columns, rows }: Spreadsheet): Readable {
  const output = new PassThrough();
  const batches = generateBatches(rows);
  const worker = new Worker(WORKER_URL, { workerData: { name, columns }, stdout: true, execArgv: [] });

  async function sendBatch(): Promise<void> {
    try {
      if (!output.destroyed) worker.postMessage((await batches.next()).value ?? []);
    } catch (error) {
      output.destroy(error as Error);
    }
  }

  // Node delivers up to 1,000 messages in one turn while they keep arriving, so each batch waits for the next turn.
  worker.on('message', () => setImmediate(sendBatch));
  output.on('close', () => {
    void batches.return();
    void worker.terminate();
  });
  // The output ends only after a clean exit, so that a failed worker does not yield a truncated file.
  Promise.all([once(worker, 'exit'), pipeline(worker.stdout, output, { end: false })]).then(
    () => output.end(),
    (error: Error) => output.destroy(error),
  );
  return output;
}
