import { setTimeout } from 'node:timers/promises';
import type { Database } from '../../database/database.ts';

const TRANSACTION_DURATION_MS = 20;
// SQLite's lock is not fair: a writer in another process polls for it, and gets it only during a pause.
const PAUSE_MS = 8;

const ROLLBACK_SIGNAL = new Error('The trial transaction is rolled back.');

interface TransactionRun<Item> {
  items: Iterator<Item>;
  /** Rolls each transaction back. */
  isTrial: boolean;
  processItem(item: Item): void;
  /** Receives the number of items so far, after each transaction. */
  onProgress?(itemCount: number): void;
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
    if (run.isTrial) throw ROLLBACK_SIGNAL;
  }

  while (!nextItem.done) {
    try {
      database.runInTransaction(processUntilDeadline);
    } catch (error) {
      if (error !== ROLLBACK_SIGNAL) throw error;
    }
    run.onProgress?.(itemCount);
    await setTimeout(PAUSE_MS);
  }
}
