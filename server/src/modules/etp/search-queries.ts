import type { Database } from '../../database/database.ts';
import { findLastMatch, findRareMatches } from '../../database/search.ts';
import { addDuration, HOUR_MS } from '../../domain/time.ts';

const SEARCH_INDEX = 'verification_search';
const SELECTIVE_SUFFIX_LENGTH = 5;
const INDEX_BATCH_SIZE = 500;

/**
 * Adds one batch of verifications to the search index, and returns whether more may remain. Indexing each one as it is
 * recorded would double the cost of recording, because FTS5 writes a segment per statement.
 */
export function indexNewVerifications(database: Database): boolean {
  return database.runInTransaction(() => {
    // Verifications are never deleted, so `sequence` has no gaps.
    const rowCount = database.run(
      `INSERT INTO verification_search (rowid, search_key)
       SELECT sequence, search_key || '  ' FROM verifications
       WHERE sequence > (SELECT last_sequence FROM verification_search_progress)
       ORDER BY sequence LIMIT ${INDEX_BATCH_SIZE}`,
    );
    if (rowCount > 0)
      database.run('UPDATE verification_search_progress SET last_sequence = last_sequence + @rowCount', { rowCount });
    return rowCount === INDEX_BATCH_SIZE;
  });
}

/**
 * Returns the indexed rows that may contain `searchKey`. It tries the end of the key first: every pass of a series
 * starts alike, and those trigrams are slow to intersect.
 */
export function findSearchCandidates(database: Database, searchKey: string): string | undefined {
  const suffix = [...searchKey].slice(-SELECTIVE_SUFFIX_LENGTH).join('');
  const suffixMatches = findRareMatches(database, SEARCH_INDEX, suffix);
  return suffixMatches ?? (suffix === searchKey ? undefined : findRareMatches(database, SEARCH_INDEX, searchKey));
}

/** Returns an instant after which no row contains `searchKey`, so that a scan for an old pass series skips newer rows. */
export function findScanEnd(database: Database, searchKey: string): string | undefined {
  const row = database.findRow<{ receivedAt: string }>(
    'SELECT received_at AS receivedAt FROM verifications WHERE sequence = @sequence',
    { sequence: findLastMatch(database, SEARCH_INDEX, searchKey) },
  );
  // A capture never follows its receipt. The hour covers slow requests, which are stored out of receipt order.
  return row && addDuration(row.receivedAt, HOUR_MS);
}
