import type { Database } from './database.ts';

const MAX_MATCH_COUNT = 1000;
const TRIGRAM_LENGTH = 3;

/** Restricts a query to the result of `findRareMatches`, which is bound as `@matches`. */
export const MATCH_CONDITION = 'sequence IN (SELECT value FROM json_each(@matches))';

/** The quotes make the user's text one phrase, so that its punctuation is not query syntax. */
function toPhrase(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

/** Returns the highest rowid that contains `text`. Text shorter than a trigram finds none. */
export function findLastMatch(database: Database, indexName: string, text: string): number | undefined {
  return database.findRow<{ rowid: number }>(
    `SELECT rowid FROM ${indexName} WHERE ${indexName} MATCH @phrase ORDER BY rowid DESC LIMIT 1`,
    { phrase: toPhrase(text) },
  )?.rowid;
}

/**
 * Returns the rowids whose indexed text contains `text`, as a JSON array. For frequent text it returns undefined,
 * because a scan in list order then fills a page sooner than sorting every match.
 *
 * `indexName` is an FTS5 trigram table of text that ends in two spaces, so that a trigram starts at each character.
 * Text shorter than a trigram is then a prefix in its `<indexName>_terms` vocabulary.
 */
export function findRareMatches(database: Database, indexName: string, text: string): string | undefined {
  const sql =
    [...text].length >= TRIGRAM_LENGTH
      ? `SELECT rowid AS sequence FROM ${indexName} WHERE ${indexName} MATCH @phrase`
      : `SELECT doc AS sequence FROM ${indexName}_terms WHERE term >= @prefix AND term < @prefix || char(0x10FFFF)`;
  const { matches, matchCount } = database.getRow<{ matches: string; matchCount: number }>(
    `SELECT json_group_array(sequence) AS matches, count(*) AS matchCount FROM (${sql} LIMIT ${MAX_MATCH_COUNT})`,
    { phrase: toPhrase(text), prefix: text.toLowerCase() },
  );
  return matchCount < MAX_MATCH_COUNT ? matches : undefined;
}
