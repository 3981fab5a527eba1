import type { OperationContext } from '../../context.ts';
import { getImportColumns, type ImportKind, type UpsertOutcome } from '../../domain/imports.ts';
import { ProblemError } from '../../http/problems.ts';
import type { Importer } from './kinds/types.ts';
import { unpackRows, type ParsedRow } from './parsing/batches.ts';
import type { ParsedFile } from './parsing/parse-file.ts';
import type { RowValues } from './parsing/row-formats.ts';
import { addRowError, CellError, describeRowError, type ErrorReport, type RowError } from './row-errors.ts';
import type { ImportResult } from './schemas.ts';
import { runInTimeSlices, runTrial } from './transactions.ts';

export interface ImportJob<Kind extends ImportKind> {
  kind: Kind;
  file: ParsedFile;
  importer: Importer<Kind>;
  /** Receives the number of processed rows. */
  onProgress(rowCount: number): void;
}

function toRowError(kind: ImportKind, { row, values }: ParsedRow, error: unknown): RowError {
  function locateField(field = ''): Pick<RowError, 'column' | 'value'> {
    return { column: getImportColumns(kind)[field]?.header, value: String(values[field] ?? '') };
  }
  if (error instanceof CellError) {
    const { field, ...details } = error.details;
    return { row, ...locateField(field), cause: error.cause, ...details };
  }
  if (!(error instanceof ProblemError)) throw error;
  // A service names a link `officeId` where the file has `office`.
  const field = error.extensions.errors?.[0]?.field.replace(/Id$/, '');
  return field ? { row, ...locateField(field), cause: 'INVALID' } : { row, cause: 'REFUSED', problemCode: error.code };
}

function createInvalidFileProblem({ errorCount, rowErrors }: ErrorReport): ProblemError {
  const sortedErrors = rowErrors.toSorted((left, right) => left.row - right.row);
  const lines = [`Nothing was imported. Errors: ${errorCount}.`, ...sortedErrors.map(describeRowError)];
  return new ProblemError('IMPORT_INVALID', lines.join('\n'), { rowErrors: sortedErrors, parameters: { errorCount } });
}

/**
 * Applies each row on its own and rolls it back, so that the rules of the owning module decide. Returns what
 * an import would change, or throws IMPORT_INVALID.
 */
export async function validateRows<Kind extends ImportKind>(
  context: OperationContext,
  { kind, file, importer, onProgress }: ImportJob<Kind>,
): Promise<ImportResult> {
  const { report, ignoredColumns } = file;
  const result: ImportResult = { createdCount: 0, updatedCount: 0, unchangedCount: 0, ignoredColumns };
  function countOutcome(outcome: UpsertOutcome): void {
    result[`${outcome}Count`] += 1;
  }

  if (importer.indexRow) {
    // A reference to a row with an invalid cell would be reported as a second, misleading error.
    if (report.errorCount > 0) throw createInvalidFileProblem(report);
    await runInTimeSlices(context.database, {
      items: unpackRows<RowValues<Kind>>(file.batches),
      isReadOnly: true,
      processItem: ({ values }) => importer.indexRow?.(values),
    });
  }
  await runInTimeSlices(context.database, {
    items: unpackRows<RowValues<Kind>>(file.batches),
    isReadOnly: importer.previewRow !== undefined,
    onProgress,
    processItem(parsedRow) {
      try {
        if (importer.previewRow) countOutcome(importer.previewRow(context, parsedRow.values));
        else runTrial(context.database, () => countOutcome(importer.applyRow(context, parsedRow.values)));
      } catch (error) {
        addRowError(report, toRowError(kind, parsedRow, error));
      }
    },
  });
  if (report.errorCount > 0) throw createInvalidFileProblem(report);
  return result;
}
