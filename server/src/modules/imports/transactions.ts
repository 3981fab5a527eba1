import { setImmediate, setTimeout } from 'node:timers/promises';
import type { Database } from '../../database/database.ts';

const TIME_SLICE_MS = 20;
// SQLite's lock is not fair: a writer in another process polls for it, and gets it only during a pause.
const LOCK_PAUSE_MS = 8;

const ROLLBACK_SIGNAL = new Error('The trial transaction is rolled back.');

interface SlicedRun<Item> {
  items: Iterator<Item>;
  /** Takes no write lock. */
  isReadOnly?: boolean;
  processItem(item: Item): void;
  /** Receives the number of items so far, after each time slice. */
  onProgress?(itemCount: number): void;
}

/** Runs `operation` and rolls its writes back, together with the events that it would publish. */
export function runTrial(database: Database, operation: () => void): void {
  try {
    database.runInTransaction(() => {
      operation();
      throw ROLLBACK_SIGNAL;
    });
  } catch (error) {
    if (error !== ROLLBACK_SIGNAL) throw error;
  }
}

/** Processes `items` in one transaction per time slice, so that neither the event loop nor the write lock is held long. */
export async function runInTimeSlices<Item>(database: Database, run: SlicedRun<Item>): Promise<void> {
  let nextItem = run.items.next();
  let itemCount = 0;

  function processSlice(): void {
    const deadline = performance.now() + TIME_SLICE_MS;
    while (!nextItem.done && performance.now() < deadline) {
      run.processItem(nextItem.value);
      itemCount += 1;
      nextItem = run.items.next();
    }
  }

  while (!nextItem.done) {
    if (run.isReadOnly) database.connection.transaction(processSlice).deferred();
    else database.runInTransaction(processSlice);
    run.onProgress?.(itemCount);
    await (run.isReadOnly ? setImmediate() : setTimeout(LOCK_PAUSE_MS));
  }
}
