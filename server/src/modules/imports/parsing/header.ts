import { getImportColumns, type ImportKind } from '../../../domain/imports.ts';
import { formatCell, toKeyword, type Cell } from './cells.ts';

export const MAX_HEADER_ROW = 50;
const MAX_IGNORED_COLUMN_COUNT = 20;

/** Other headings that mean the same, by field name. The field name itself also matches. */
const ALIASES: Record<string, string[]> = {
  name: ['नाम'],
  district: ['district name', 'जिला', 'ज़िला'],
  office: ['office name', 'कार्यालय'],
  phone: ['phone no', 'phone number', 'mobile', 'mobile no', 'mobile number', 'फोन', 'फ़ोन', 'मोबाइल'],
  lat: ['latitude', 'अक्षांश'],
  lng: ['lon', 'long', 'longitude', 'देशांतर'],
  regNo: ['registration', 'registration no', 'registration number', 'vehicle no', 'पंजीयन क्रमांक'],
  type: ['vehicle type', 'प्रकार'],
  employeeCode: ['emp code', 'कर्मचारी कोड'],
  fullName: ['name', 'employee name', 'नाम', 'पूरा नाम'],
  roles: ['role', 'भूमिका'],
  checkpost: ['checkpost name', 'चेकपोस्ट'],
  vehicle: ['vehicle no', 'vehicle reg no', 'वाहन'],
  approver: ['approver employee code', 'स्वीकृतकर्ता कोड'],
  date: ['दिनांक', 'तारीख'],
  year: ['वर्ष'],
  used: ['used days', 'days used'],
  passNo: ['pass number', 'eTP no', 'eTP number', 'पास नंबर'],
  validUntil: ['valid till', 'valid upto'],
  mineral: ['खनिज'],
  quantityTonnes: ['quantity t', 'quantity MT', 'quantity in tonnes'],
  vehicleRegNo: ['vehicle no', 'vehicle number'],
};

export interface Header {
  /** One-based. */
  row: number;
  cells: Cell[];
  /** The indexes of the cells that name each field. A usable header has one for each required field. */
  indexesByField: Map<string, number[]>;
  missingFields: string[];
  /** The headings that name no field. */
  ignoredColumns: string[];
}

function findIndexes(keywords: string[], headings: string[]): number[] {
  const expectedKeywords = headings.map(toKeyword);
  return keywords.flatMap((keyword, index) => (expectedKeywords.includes(keyword) ? [index] : []));
}

export function matchHeader(kind: ImportKind, cells: Cell[], row: number): Header {
  const keywords = cells.map((cell) => toKeyword(formatCell(cell)));
  const indexesByField = new Map<string, number[]>();
  const missingFields: string[] = [];
  for (const [field, column] of Object.entries(getImportColumns(kind))) {
    const exactIndexes = findIndexes(keywords, [column.header]);
    const indexes = exactIndexes.length > 0 ? exactIndexes : findIndexes(keywords, [field, ...(ALIASES[field] ?? [])]);
    if (indexes.length > 0) indexesByField.set(field, indexes);
    else if (!column.isOptional) missingFields.push(field);
  }
  const matchedIndexes = [...indexesByField.values()].flat();
  const ignoredColumns = cells
    .filter((_, index) => keywords[index] && !matchedIndexes.includes(index))
    .slice(0, MAX_IGNORED_COLUMN_COUNT)
    .map((cell) => formatCell(cell).trim());
  return { row, cells, indexesByField, missingFields, ignoredColumns };
}

/** Returns the first candidate among those whose header names the most columns. */
export function chooseBestMatch<Candidate extends { header: Header }>(candidates: Candidate[]): Candidate | undefined {
  return candidates.toSorted((left, right) => right.header.indexesByField.size - left.header.indexesByField.size)[0];
}

/** Returns the header among the first rows, which may also hold a title. */
export function findHeader(kind: ImportKind, rows: Cell[][]): Header {
  const candidates = rows
    .slice(0, MAX_HEADER_ROW)
    .map((cells, index) => ({ header: matchHeader(kind, cells, index + 1) }));
  return chooseBestMatch(candidates)?.header ?? matchHeader(kind, [], 1);
}
