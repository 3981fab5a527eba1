/** The position of a row in a list: its sort value, and its rowid to break ties. */
export interface Cursor {
  sortValue: string;
  sequence: number;
}

export interface PageRequest {
  cursor?: Cursor;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function encodeCursor({ sortValue, sequence }: Cursor): string {
  return Buffer.from(`${sequence}:${sortValue}`).toString('base64url');
}

export function decodeCursor(text: string): Cursor | undefined {
  const match = /^(\d{1,15}):(.*)$/s.exec(Buffer.from(text, 'base64url').toString());
  return match ? { sequence: Number(match[1]), sortValue: match[2] ?? '' } : undefined;
}

/**
 * Returns `@cursorValue`, `@cursorSequence` and `@rowLimit`. The extra row tells whether another page exists. Write
 * `LIMIT +@rowLimit`: with a bare parameter there, SQLite compiles the statement again on every run.
 */
export function toPageParameters({ cursor, limit }: PageRequest): object {
  return { cursorValue: cursor?.sortValue, cursorSequence: cursor?.sequence, rowLimit: limit + 1 };
}

/** Builds a page from rows selected with `toPageParameters`, and removes their `sequence` column. */
export function toPage<Row extends { sequence: number }>(
  rows: Row[],
  { limit }: PageRequest,
  getSortValue: (row: Row) => string,
): Page<Omit<Row, 'sequence'>> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(({ sequence, ...item }) => item),
    nextCursor: lastRow ? encodeCursor({ sortValue: getSortValue(lastRow), sequence: lastRow.sequence }) : null,
  };
}

/** Wraps a list that is short enough to return whole. */
export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export function mapPage<Item, Result>(page: Page<Item>, mapItem: (item: Item) => Result): Page<Result> {
  return { items: page.items.map(mapItem), nextCursor: page.nextCursor };
}
