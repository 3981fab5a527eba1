import path from 'node:path';
import { readEntry } from './xlsx-archive.ts';

const NAMESPACE_PREFIX_PATTERN = /(<\/?)\w+:/g;
const SHEET_PATTERN = /<sheet [^>]*\w:id="([^"]+)"/g;
const ERROR_CELL_PATTERN = /<c r="([A-Z]+\d+)"[^>]* t="e"/;
// An empty value is a valid result only for a formula of type `str`.
const UNCALCULATED_CELL_PATTERN =
  /<c r="([A-Z]+\d+)"(?![^>]* t="str")[^>]*><f\b[^>]*>(?:[^<]*<\/f>)?(?:<v ?\/>|<v><\/v>)?<\/c>/;
const STYLED_CELL_PATTERN = /<c r="([A-Z]+)(\d+)"[^>]* s="(\d+)"/g;
const CELL_STYLES_PATTERN = /<cellXfs\b.*?cellXfs>/s;
const STYLE_PATTERN = /<xf\b[^>]*>/g;
const MERGED_RANGE_PATTERN = /<mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g;

/** The first column of a range of merged cells. The indexes are zero-based and inclusive. */
export interface MergedRange {
  columnIndex: number;
  firstRowIndex: number;
  lastRowIndex: number;
}

/** A cell whose number format, such as `00000`, shows leading zeros. */
export interface PaddedCell {
  columnIndex: number;
  rowIndex: number;
  digitCount: number;
}

/** The cells for which read-excel-file returns something other than what the sheet shows. */
export interface SheetMarkup {
  /** The address of the first cell whose formula has an error or no saved result, such as C2. */
  errorCell?: string;
  mergedRanges: MergedRange[];
  paddedCells: PaddedCell[];
}

/** Some programs write each element with a namespace prefix, which this removes. */
function readMarkup(content: Buffer, entryName: string): string {
  return readEntry(content, entryName).replace(NAMESPACE_PREFIX_PATTERN, '$1');
}

function listSheetEntryNames(content: Buffer): string[] {
  const relationships = readMarkup(content, 'xl/_rels/workbook.xml.rels').split('<');
  return [...readMarkup(content, 'xl/workbook.xml').matchAll(SHEET_PATTERN)].map(([, id]) => {
    const relationship = relationships.find((element) => element.includes(`Id="${id}"`));
    const target = relationship?.match(/Target="([^"]+)"/)?.[1] ?? '';
    return path.posix.resolve('/xl', target).slice(1);
  });
}

function toColumnIndex(letters: string): number {
  return [...letters].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1, 0) - 1;
}

/** Returns the number of digits that each cell style pads to, by style index. It is 0 for a style that does not pad. */
function listStyleDigitCounts(content: Buffer): number[] {
  const xml = readMarkup(content, 'xl/styles.xml');
  const paddingFormats = xml.split('<').filter((element) => /formatCode="00+"/.test(element));
  return (CELL_STYLES_PATTERN.exec(xml)?.[0].match(STYLE_PATTERN) ?? []).map((style) => {
    const formatId = /numFmtId="(\d+)"/.exec(style)?.[1];
    const format = paddingFormats.find((element) => element.includes(`numFmtId="${formatId}"`));
    return format?.match(/formatCode="(0+)"/)?.[1]?.length ?? 0;
  });
}

function listPaddedCells(xml: string, styleDigitCounts: number[]): PaddedCell[] {
  const paddedCells: PaddedCell[] = [];
  if (!styleDigitCounts.some(Boolean)) return paddedCells;
  for (const [, letters = '', row, styleIndex] of xml.matchAll(STYLED_CELL_PATTERN)) {
    const digitCount = styleDigitCounts[Number(styleIndex)];
    if (digitCount) paddedCells.push({ columnIndex: toColumnIndex(letters), rowIndex: Number(row) - 1, digitCount });
  }
  return paddedCells;
}

function listMergedRanges(xml: string): MergedRange[] {
  return [...xml.matchAll(MERGED_RANGE_PATTERN)].map(([, letters = '', firstRow, lastRow]) => ({
    columnIndex: toColumnIndex(letters),
    firstRowIndex: Number(firstRow) - 1,
    lastRowIndex: Number(lastRow) - 1,
  }));
}

/** Returns the markup of each sheet, in the order of the workbook's tabs. */
export function readSheetMarkup(content: Buffer): SheetMarkup[] {
  const styleDigitCounts = listStyleDigitCounts(content);
  return listSheetEntryNames(content).map((entryName) => {
    const xml = readMarkup(content, entryName);
    return {
      errorCell: (ERROR_CELL_PATTERN.exec(xml) ?? UNCALCULATED_CELL_PATTERN.exec(xml))?.[1],
      mergedRanges: listMergedRanges(xml),
      paddedCells: listPaddedCells(xml, styleDigitCounts),
    };
  });
}
