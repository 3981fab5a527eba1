import querystring from 'node:querystring';
import type { OperationContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import { getImportColumns, type ImportKind } from '../../domain/imports.ts';
import { normalizeText } from '../../domain/text.ts';
import { ProblemError } from '../../http/problems.ts';
import type { FileResult, UploadedFile } from '../../http/route.ts';
import { createXlsxStream } from '../../spreadsheets/xlsx-writer.ts';
import { recordAuditEvent } from '../audit/service.ts';
import { createImporter } from './kinds/index.ts';
import { parseInChildProcess } from './parser-process.ts';
import { unpackRows } from './parsing/batches.ts';
import type { RowValues } from './parsing/row-formats.ts';
import type { ImportResult } from './schemas.ts';
import { runInTimeSlices } from './transactions.ts';
import { validateRows, type ImportJob } from './validation.ts';

export interface ImportProgress {
  phase: 'checking' | 'saving';
  processedRowCount: number;
  rowCount: number;
}

export interface ImportRequest {
  kind: ImportKind;
  file: UploadedFile;
  isDryRun: boolean;
  onProgress?(progress: ImportProgress): void;
}

const lastImports = new WeakMap<Database, Promise<unknown>>();

async function saveRows<Kind extends ImportKind>(
  context: OperationContext,
  { file, importer, onProgress }: ImportJob<Kind>,
): Promise<void> {
  await runInTimeSlices(context.database, {
    items: unpackRows<RowValues<Kind>>(file.batches),
    processItem: ({ values }) => importer.applyRow(context, values),
    onProgress,
  });
  if (!importer.linkRow) return;
  await runInTimeSlices(context.database, {
    items: unpackRows<RowValues<Kind>>(file.batches),
    processItem: ({ values }) => importer.linkRow?.(context, values),
  });
}

/** Part of the file may be saved, so the caller must not get the storage error, which says that nothing was. */
function reportInterruption(
  context: OperationContext,
  error: unknown,
  kind: ImportKind,
  targetLabel: string,
): ProblemError {
  context.logger.error({ err: error }, 'Import interrupted');
  try {
    recordAuditEvent(context, { action: 'import.interrupted', targetLabel, details: { kind } });
  } catch (auditError) {
    context.logger.error({ err: auditError }, 'Audit event failed');
  }
  return new ProblemError('IMPORT_INTERRUPTED', 'Only part of the file was saved. Import it again to save the rest.');
}

async function runImport(context: OperationContext, request: ImportRequest): Promise<ImportResult> {
  const { kind } = request;
  const file = await parseInChildProcess({ kind, content: request.file.content, timeZone: context.config.timeZone });
  const importer = createImporter(kind);
  const createJob = (phase: ImportProgress['phase']): ImportJob<ImportKind> => ({
    kind,
    file,
    importer,
    onProgress: (processedRowCount) => request.onProgress?.({ phase, processedRowCount, rowCount: file.rowCount }),
  });

  const result = await validateRows(context, createJob('checking'));
  if (request.isDryRun) return result;

  // React Native percent-encodes the name of an uploaded file.
  const targetLabel = normalizeText(querystring.unescape(request.file.name));
  const { ignoredColumns, ...counts } = result;
  try {
    if (counts.createdCount + counts.updatedCount > 0) await saveRows(context, createJob('saving'));
    context.database.runInTransaction(() => {
      importer.completeImport?.(context);
      recordAuditEvent(context, { action: 'import.completed', targetLabel, details: { kind, ...counts } });
    });
  } catch (error) {
    throw reportInterruption(context, error, kind, targetLabel);
  }
  return result;
}

/** Imports run one at a time, so that one does not invalidate what another has validated. */
export function importFile(context: OperationContext, request: ImportRequest): Promise<ImportResult> {
  const previousImport = lastImports.get(context.database) ?? Promise.resolve();
  const currentImport = previousImport.then(() => runImport(context, request));
  lastImports.set(context.database, Promise.allSettled([currentImport]));
  return currentImport;
}

/** Every column is formatted as text, so that the spreadsheet keeps long numbers and leading zeros as typed. */
export function createTemplate(kind: ImportKind): FileResult {
  const columns = Object.values(getImportColumns(kind)).map(({ header }) => ({ header, width: 28 }));
  return { content: createXlsxStream({ name: kind, columns, rows: [] }), fileName: `${kind}-template.xlsx` };
}
