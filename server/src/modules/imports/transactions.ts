import { setTimeout } from 'node:timers/promises';
import type { Database } from '../../database/database.ts';

const TRANSACTION_DURATION_MS = 20;
// SQLite's lock is not fair: a writer in another process polls for it, and gets it only during a pause.
const PAUSE_MS = 8;

const ROLLBACK_SIGNAL = new Error('The trial transaction is rolled back.');

interface TransactionRun<Item> {
  items: Iterator<Item>;
  processItem(item: Item): void;
  /** Receives the number of items so far, after each transaction. */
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

/** Processes `items` in short transactions, so that neither the event loop nor the write lock is held for long. */
export async function runInShortTransactions<Item>(database: Database, run: TransactionRun<Item>): Promise<void> {
  let nextItem = run.items.next();
  let itemCount = 0;

  function processUntilDeadline(): void {
    const deadline = performance.now() + TRANSACTION_DURATION_MS;
    while (!nextItem.done && performance.now() < deadline) {
      run.processItem(nextItem.value);
      itemCount += 1;
      nextItem = run.items.next();
    }
  }

  while (!nextItem.done) {
    database.runInTransaction(processUntilDeadline);
    run.onProgress?.(itemCount);
    await setTimeout(PAUSE_MS);
  }
}
