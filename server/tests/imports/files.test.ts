import { constants, deflateRawSync } from 'node:zlib';
import ExcelJS from 'exceljs';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { parseContent, PASS_HEADER } from '../support/imports.ts';

async function createWorkbook(sheets: Record<string, unknown[][]>, mergedRanges: string[] = []) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  for (const range of mergedRanges) workbook.worksheets.at(-1).mergeCells(range);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

const HOLIDAYS = [{ date: '2027-01-26', name: 'गणतंत्र दिवस' }];

describe('CSV', () => {
  it.each([
    ['a clean file', 'Date,Name\n2027-01-26,गणतंत्र दिवस\n'],
    ['a BOM and CRLF', '\uFEFFDate,Name\r\n2027-01-26,गणतंत्र दिवस\r\n'],
    ['tabs', 'Date\tName\n2027-01-26\tगणतंत्र दिवस'],
    ['a title and semicolons', 'Holidays, Madhya Pradesh, 2027\n\nDate;Name\n2027-01-26;गणतंत्र दिवस'],
    ['empty rows', '\nDate,Name\n,\n2027-01-26,गणतंत्र दिवस\n \n'],
    ['other headings and columns', 'S.No., NAME: ,date*\n1,गणतंत्र दिवस,2027-01-26'],
    ['Hindi headings', 'दिनांक,नाम\n2027-01-26,गणतंत्र दिवस'],
    ['a repeated header', 'Date,Name\n2027-01-26,गणतंत्र दिवस\nDate,Name'],
  ])('reads %s', async (_description, text) => {
    expect(await parseContent('holidays', text)).toEqual({ errorCount: 0, rowErrors: [], values: HOLIDAYS });
  });

  it('numbers rows as a spreadsheet does', async () => {
    const { rowErrors } = await parseContent('holidays', 'Title\n\nDate,Name\n\n01/26/2027,Republic Day');

    expect(rowErrors).toEqual([{ row: 5, column: 'Date', cause: 'MONTH_FIRST_DATE', value: '01/26/2027' }]);
  });

  it.each([
    ['Name\nKatni', { row: 1, column: 'District', cause: 'MISSING_COLUMN' }],
    ['Name,District,name\nKatni,Katni,Rewa', { row: 1, column: 'Name', cause: 'DUPLICATE_COLUMN' }],
    ['Name,District\nMining Office, Katni,Katni', { row: 2, cause: 'TOO_MANY_CELLS' }],
    ['Name,District\n"Katni,Katni\nRewa,Rewa', { row: 2, cause: 'UNBALANCED_QUOTE' }],
    ['Name,District\nKatni,Katni\nKATNI,Rewa', { row: 3, column: 'Name', cause: 'DUPLICATE', otherRow: 2 }],
    ["Name,District\nDirector's,Katni\nDirector’s,Rewa", { row: 3, column: 'Name', cause: 'DUPLICATE' }],
    ['Name,District\nKatni,', { row: 2, column: 'District', cause: 'REQUIRED' }],
    ['Name,District,Lat\nKatni,Katni,91', { row: 2, column: 'Lat', cause: 'TOO_LARGE', limit: 90 }],
  ])('reports the error in %j', async (text, expected) => {
    expect((await parseContent('offices', text)).rowErrors).toMatchObject([expected]);
  });

  it('counts every error and reports 100', async () => {
    const { errorCount, rowErrors } = await parseContent('holidays', `Date,Name\n${'soon,Holi\n'.repeat(150)}`);

    expect([errorCount, rowErrors.length]).toEqual([150, 100]);
  });

  it.each([
    ['Windows-1252', Buffer.from('Date,Name\n2027-01-26,Fête', 'latin1'), 'IMPORT_NOT_UTF8'],
    ['UTF-16', Buffer.from('Date,Name\n2027-01-26,Holi', 'utf16le'), 'IMPORT_NOT_UTF8'],
    ['no content', '', 'IMPORT_EMPTY'],
    ['only a header', 'Date,Name\n', 'IMPORT_EMPTY'],
    ['200,001 rows', `Date,Name\n${'a,b\n'.repeat(200_001)}`, 'IMPORT_TOO_MANY_ROWS'],
  ])('refuses a file with %s', async (_description, content, code) => {
    await expect(parseContent('holidays', content)).rejects.toMatchObject({ code });
  });
});

describe('XLSX', () => {
  const HOLIDAY_ROWS = [['Circular 4'], [], [null, 'Date', 'Name'], [null, new Date('2027-01-26'), 'गणतंत्र दिवस']];

  it('finds the sheet and the header, and reads a date cell', async () => {
    const content = await createWorkbook({ Notes: [['Prepared by accounts']], List: HOLIDAY_ROWS });

    expect((await parseContent('holidays', content)).values).toEqual(HOLIDAYS);
  });

  it('refuses a formula error and names its cell', async () => {
    const content = await createWorkbook({
      List: [
        ['Date', 'Name', 'Office'],
        ['26/01/2027', 'Republic Day', { error: '#N/A' }],
      ],
    });

    await expect(parseContent('holidays', content)).rejects.toMatchObject({
      extensions: { parameters: { cell: 'C2' } },
    });
  });

  it('ignores a formula error on another sheet', async () => {
    const content = await createWorkbook({ Notes: [[{ error: '#N/A' }]], List: HOLIDAY_ROWS });

    expect((await parseContent('holidays', content)).values).toEqual(HOLIDAYS);
  });

  it('keeps the leading zeros that a number format shows', async () => {
    const workbook = new ExcelJS.Workbook();
    const sheet = workbook.addWorksheet('Staff');
    sheet.addRows([
      ['Employee code', 'Full name', 'Roles', 'Office'],
      [427, 'Asha Verma', 'employee', 'Katni'],
      [428, 'Imran Khan', 'employee', 'Katni'],
    ]);
    sheet.getCell('A2').numFmt = '00000';

    const { values } = await parseContent('users', Buffer.from(await workbook.xlsx.writeBuffer()));

    expect(values.map(({ employeeCode }) => employeeCode)).toEqual(['00427', '428']);
  });

  it('refuses a formula that was saved without its result', async () => {
    const rows = [
      ['Date', 'Name', 'Office'],
      ['26/01/2027', 'Republic Day', { formula: 'Offices!A1' }],
    ];

    await expect(parseContent('holidays', await createWorkbook({ List: rows }))).rejects.toMatchObject({
      code: 'IMPORT_FORMULA_ERROR',
      extensions: { parameters: { cell: 'C2' } },
    });
  });

  it('reads formulas by their saved results, empty text and zero included', async () => {
    const rows = [
      ['Date', 'Name', 'Office', 'Count'],
      [
        '26/01/2027',
        { formula: 'Z1', result: 'Republic Day' },
        { formula: 'Z2', result: '' },
        { formula: 'Z3', result: 0 },
      ],
    ];

    const { values } = await parseContent('holidays', await createWorkbook({ List: rows }));

    expect(values).toEqual([{ date: '2027-01-26', name: 'Republic Day', office: null }]);
  });

  it('applies a merged cell to each of its rows', async () => {
    const rows = [
      [],
      [null, 'Date', 'Name', 'Office'],
      [null, '04/03/2027', 'Holi', 'Katni'],
      [],
      [null, '24/06/2027', 'Fair'],
      [null, '15/08/2027', 'Independence Day'],
    ];

    const { values } = await parseContent('holidays', await createWorkbook({ Notes: [], List: rows }, ['D3:D5']));

    expect(values.map(({ office }) => office)).toEqual(['Katni', 'Katni', null]);
  });

  it('refuses a date cell whose day and month a spreadsheet with US settings swapped', async () => {
    const rows = [
      ['Date', 'Name'],
      ['26/01/2027', 'Republic Day'],
      [new Date('2027-04-03'), 'Holi'],
    ];

    const { rowErrors } = await parseContent('holidays', await createWorkbook({ List: rows }));

    expect(rowErrors).toMatchObject([{ row: 3, column: 'Date', cause: 'UNEXPECTED_DATE' }]);
  });

  it('reads text and date cells in one column when a date cell has a day above 12', async () => {
    const rows = [
      ['Date', 'Name'],
      ['26/01/2027', 'Republic Day'],
      [new Date('2027-03-04'), 'Holi'],
      [new Date('2027-08-15'), 'Independence Day'],
    ];

    const { values } = await parseContent('holidays', await createWorkbook({ List: rows }));

    expect(values.map(({ date }) => date)).toEqual(['2027-01-26', '2027-03-04', '2027-08-15']);
  });

  it('refuses two sheets that both have rows', async () => {
    const content = await createWorkbook({ Katni: HOLIDAY_ROWS, Rewa: HOLIDAY_ROWS });

    await expect(parseContent('holidays', content)).rejects.toMatchObject({ code: 'IMPORT_SEVERAL_SHEETS' });
  });

  it('keeps a 19-digit text cell and refuses a 19-digit numeric cell', async () => {
    const cells = ['26/01/2027', '27/01/2027', 'Sand', 20.4, 'MP20HB3456', 'Barhi', 'Katni'];
    const rows = [PASS_HEADER.split(','), ['1912027011000012345', ...cells], [1.912027011e18, ...cells]];

    const { values, rowErrors } = await parseContent('passes', await createWorkbook({ Passes: rows }));

    expect(values).toMatchObject([{ passNo: '1912027011000012345', quantityTonnes: 20.4 }]);
    expect(rowErrors).toMatchObject([{ row: 3, column: 'Pass no', cause: 'ROUNDED_NUMBER' }]);
  });

  it.each([
    ['a truncated workbook', async () => (await createWorkbook({ List: HOLIDAY_ROWS })).subarray(0, 900)],
    ['another ZIP archive', async () => Buffer.from(zipSync({ 'notes.txt': Buffer.from('notes') }))],
    ['an XLS file', async () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ])('refuses %s', async (_description, createContent) => {
    await expect(parseContent('holidays', await createContent())).rejects.toMatchObject({ code: 'IMPORT_UNREADABLE' });
  });

  it('refuses a workbook that declares an unpacked size over the limit', async () => {
    const content = Buffer.from(zipSync({ 'sheet1.xml': Buffer.from('<row/>') }));
    const uncompressedSizeOffset = 22;
    content.writeUInt32LE(200_000_000, uncompressedSizeOffset);

    await expect(parseContent('holidays', content)).rejects.toMatchObject({ code: 'IMPORT_TOO_COMPLEX' });
  });

  it('refuses a workbook that unpacks past the limit without declaring its size', async () => {
    // A streaming writer's local header: the data descriptor flag, deflate, no sizes, and the name a.xml.
    const header = Buffer.from(`504b0304140008000800${'00'.repeat(16)}05000000612e786d6c`, 'hex');
    const megabyte = deflateRawSync(Buffer.alloc(1024 * 1024), { finishFlush: constants.Z_FULL_FLUSH });
    const content = Buffer.concat([header, ...Array(200).fill(megabyte)]);

    await expect(parseContent('holidays', content)).rejects.toMatchObject({ code: 'IMPORT_TOO_COMPLEX' });
  });
});
