import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { ProblemError } from '../../../http/problems.ts';

/** About twice the size of 200,000 passes as Excel saves them. */
const MAX_UNPACKED_BYTES = 160 * 1024 * 1024;
// Deflate expands at most a thousandfold, so one chunk unpacks to at most 16 MB.
const CHUNK_BYTES = 16 * 1024;

/** Uses the size that an entry declares, since the reader keeps no more than that, and unpacks the others to count. */
export function assertUnpackedSize(content: Buffer): void {
  let byteCount = 0;
  const archive = new Unzip((entry) => {
    if (entry.originalSize !== undefined) {
      byteCount += entry.originalSize;
      return;
    }
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      byteCount += chunk.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    archive.push(content.subarray(offset, offset + CHUNK_BYTES));
    if (byteCount > MAX_UNPACKED_BYTES) {
      throw new ProblemError('IMPORT_TOO_COMPLEX', `The workbook unpacks to more than ${MAX_UNPACKED_BYTES} bytes.`);
    }
  }
}

/** Returns the entry's bytes as Latin-1 text, which suffices for its markup. A missing entry is empty. */
export function readEntry(content: Buffer, entryName: string): string {
  const bytes = unzipSync(content, { filter: ({ name }) => name === entryName })[entryName];
  if (!bytes) return '';
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('latin1');
}
