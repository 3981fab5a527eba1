import { once } from 'node:events';
import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { createXlsxStream } from '../src/spreadsheets/xlsx-writer.ts';

function createStream(rows, columns = [{ header: 'Value' }]) {
  return createXlsxStream({ name: 'Sheet', columns, rows });
}

async function readRows(stream) {
  return readSheet(await buffer(stream));
}

describe('createXlsxStream', () => {
  it.each(['=1+1', '1912345678901234567', '007', 'वेतन नहीं मिला', '<b> & "c"', 'line 1\nline 2'])(
    'keeps %j as text',
    async (text) => {
      expect(await readRows(createStream([[text]]))).toEqual([['Value'], [text]]);
    },
  );

  it('drops the characters that XML forbids', async () => {
    expect(await readRows(createStream([['a\u0001b\uFFFFc']]))).toEqual([['Value'], ['abc']]);
  });

  it('writes numbers, dates and empty cells', async () => {
    const columns = [{ header: 'Note' }, { header: 'Tonnes', format: 'number' }, { header: 'Date', format: 'date' }];

    const rows = await readRows(createStream([[null, 20.4, new Date('2027-01-26')]], columns));

    expect(rows[1]).toEqual([null, 20.4, new Date('2027-01-26')]);
  });

  it('stops reading an endless source when the stream is destroyed', async () => {
    const source = new EventTarget();
    function* generateRows() {
      try {
        for (;;) yield [randomUUID()];
      } finally {
        source.dispatchEvent(new Event('close'));
      }
    }
    const rows = generateRows();
    const stream = createStream(rows);

    await once(stream, 'readable');
    stream.destroy();
    await once(source, 'close');

    expect(rows.next().done).toBe(true);
  });

  it('fails the stream when the source throws', async () => {
    function* generateRows() {
      yield ['first'];
      throw new Error('The query failed.');
    }

    await expect(buffer(createStream(generateRows()))).rejects.toThrow('The query failed.');
  });
});
