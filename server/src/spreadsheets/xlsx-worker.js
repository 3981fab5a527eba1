// JavaScript, because a worker thread does not get the TypeScript loader of the tests or of the dev server.
import { once } from 'node:events';
import process from 'node:process';
import { PassThrough } from 'node:stream';
import { parentPort, workerData } from 'node:worker_threads';
import ExcelJS from 'exceljs';

/** @import { Spreadsheet, SpreadsheetCell } from './xlsx-writer.ts' */

const NUMBER_FORMATS = { text: '@', number: 'General', date: 'dd-mm-yyyy', dateTime: 'dd-mm-yyyy hh:mm' };
const DEFAULT_COLUMN_WIDTH = 20;

/**
 * XML forbids U+FFFE and U+FFFF, and Excel decodes `_x0041_` as a character unless its underscore is escaped.
 * @param {string} text
 * @returns {string}
 */
function escapeText(text) {
  return text.replace(/[\uFFFE\uFFFF]/g, '').replace(/_(?=x[\da-fA-F]{4}_)/g, '_x005F_');
}

/**
 * Rich text is the one form that ExcelJS writes as an inline string, which needs no string table in memory.
 * @param {SpreadsheetCell} cell
 * @returns {ExcelJS.CellValue}
 */
function toCellValue(cell) {
  return typeof cell === 'string' ? { richText: [{ text: escapeText(cell) }] } : cell;
}

/** @returns {Promise<SpreadsheetCell[][]>} No rows after the last batch. */
async function requestBatch() {
  if (!parentPort) throw new Error('xlsx-worker.js must run in a worker thread.');
  parentPort.postMessage('next');
  const [rows] = await once(parentPort, 'message');
  return rows;
}

/**
 * @param {Omit<Spreadsheet, 'rows'>} spreadsheet
 * @param {PassThrough} output
 * @returns {Promise<void>}
 */
async function writeWorkbook({ name, columns }, output) {
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream: output, useStyles: true });
  const worksheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
  worksheet.columns = columns.map(({ format = 'text', width = DEFAULT_COLUMN_WIDTH }) => ({
    width,
    style: { numFmt: NUMBER_FORMATS[format] },
  }));
  const headerRow = worksheet.addRow(columns.map(({ header }) => toCellValue(header)));
  headerRow.font = { name: 'Calibri', size: 11, bold: true };
  headerRow.commit();

  for (let rows = await requestBatch(); rows.length > 0; rows = await requestBatch()) {
    for (const row of rows) worksheet.addRow(row.map(toCellValue)).commit();
    if (output.writableNeedDrain) await once(output, 'drain');
  }
  await workbook.commit();
}

const output = new PassThrough();
output.pipe(process.stdout);
await writeWorkbook(workerData, output);
