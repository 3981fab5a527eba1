import type { OperationContext } from '../../../context.ts';
import type { ImportKind } from '../../../domain/imports.ts';
import type { RowValues } from '../parsing/row-formats.ts';

export type Outcome = 'created' | 'updated' | 'unchanged';

/** Stores the rows of one file. Each function runs inside a transaction. */
export interface Importer<Kind extends ImportKind> {
  /** Sees every row before validation, for rules that span rows. */
  indexRow?(values: RowValues<Kind>): void;
  /** Upserts one record through its module's service. Throws `CellError` or `ProblemError` to refuse the row. */
  applyRow(context: OperationContext, values: RowValues<Kind>): Outcome;
  /** Replaces the rolled-back `applyRow` of validation with a faster check that writes nothing. */
  previewRow?(context: OperationContext, values: RowValues<Kind>): Outcome;
  /** Runs after every row is stored, for references to later rows. */
  linkRow?(context: OperationContext, values: RowValues<Kind>): void;
  /** Runs last, also when no row changed. */
  completeImport?(context: OperationContext): void;
}
