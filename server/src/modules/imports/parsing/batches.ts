import { deflateSync, inflateSync } from 'node:zlib';

export const BATCH_ROW_COUNT = 500;

export interface ParsedRow<Values = Record<string, unknown>> {
  row: number;
  values: Values;
}

/** Rows wait compressed, because 200,000 of them take over 100 MB as objects. */
export function packRows(rows: ParsedRow[]): Buffer {
  return deflateSync(JSON.stringify(rows), { level: 1 });
}

export function* unpackRows<Values>(batches: Buffer[]): Generator<ParsedRow<Values>, void> {
  for (const batch of batches) yield* JSON.parse(inflateSync(batch).toString()) as ParsedRow<Values>[];
}
