import type { OperationContext } from '../../../context.ts';
import type { ImportKind, UpsertOutcome } from '../../../domain/imports.ts';
import type { RowValues } from '../parsing/row-formats.ts';

/** Stores the rows of one file. Each function runs inside a transaction. */
export interface Importer<Kind extends ImportKind> {
  /** Sees every row before validation, for rules that span rows. */
  indexRow?(values: RowValues<Kind>): void;
  /** Upserts one record through its module's service. Throws `CellError` or `ProblemError` to refuse the row. */
  applyRow(context: OperationContext, values: RowValues<Kind>): UpsertOutcome;
  /** Replaces the rolled-back `applyRow` of validation with a faster check that writes nothing. */
  previewRow?(context: OperationContext, values: RowValues<Kind>): UpsertOutcome;
  /** Runs after every row is stored, for references to later rows. */
  linkRow?(context: OperationContext, values: RowValues<Kind>): void;
  /** Runs last, also when no row changed. */
  completeImport?(context: OperationContext): void;
}
