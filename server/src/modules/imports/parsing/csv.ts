import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import type { ImportKind } from '../../../domain/imports.ts';
import { ProblemError } from '../../../http/problems.ts';
import type { RowErrorCause } from '../row-errors.ts';
import { isBlank } from './cells.ts';
import { chooseBestMatch, findHeader, matchHeader, MAX_HEADER_ROW, type Header } from './header.ts';
import type { Table } from './table.ts';

const MAX_HEADER_LINE_LENGTH = 20_000;

function decodeText(content: Buffer): string {
  // UTF-16 and binary formats contain NUL bytes, which are valid UTF-8.
  if (!isUtf8(content) || content.includes(0)) {
    throw new ProblemError('IMPORT_NOT_UTF8', 'The file is neither XLSX nor UTF-8 text. Save it as XLSX or CSV UTF-8.');
  }
  return new TextDecoder().decode(content).replace(/\r\n?/g, '\n');
}

/** Uses the header line alone, because titles and decimal commas mislead a guess from the whole text. */
function findDelimiter(kind: ImportKind, text: string): string | undefined {
  const candidates = text.split('\n', MAX_HEADER_ROW).map((line) => {
    const { data, meta } = Papa.parse<string[]>(line.slice(0, MAX_HEADER_LINE_LENGTH));
    return { header: matchHeader(kind, data[0] ?? [], 1), delimiter: meta.delimiter };
  });
  return chooseBestMatch(candidates)?.delimiter;
}

function findDefect({ data, errors }: Papa.ParseStepResult<string[]>, header: Header): RowErrorCause | undefined {
  if (errors.length > 0) return 'UNBALANCED_QUOTE';
  return data.slice(header.cells.length).every(isBlank) ? undefined : 'TOO_MANY_CELLS';
}

export function readCsv(kind: ImportKind, content: Buffer): Table {
  const text = decodeText(content);
  // Fast mode splits the whole text into lines before the first row.
  const options = { delimiter: findDelimiter(kind, text), newline: '\n', fastMode: false } as const;
  const header = findHeader(kind, Papa.parse<string[]>(text, { ...options, preview: MAX_HEADER_ROW }).data);
  return {
    header,
    visitRows(visit) {
      let row = 0;
      Papa.parse<string[]>(text, {
        ...options,
        step(result) {
          row += 1;
          if (row <= header.row || result.data.every(isBlank)) return;
          visit({ row, cells: result.data, defect: findDefect(result, header) });
        },
      });
    },
  };
}
