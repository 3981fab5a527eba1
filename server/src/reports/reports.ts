import type { ReadContext } from '../context.ts';
import { compareOffices, computeDashboard } from '../modules/dashboard/figures.ts';
import { countVerifications, selectVerificationPage } from '../modules/etp/list-queries.ts';
import { countExportRows, readExportPage } from '../modules/exports/rows.ts';

/** The reads that are too long for the event loop. */
const REPORTS = {
  computeDashboard,
  compareOffices,
  countExportRows,
  readExportPage,
  countVerifications,
  selectVerificationPage,
};

export type ReportName = keyof typeof REPORTS;
export type ReportInput<Name extends ReportName> = Parameters<(typeof REPORTS)[Name]>[1];
export type ReportResult<Name extends ReportName> = ReturnType<(typeof REPORTS)[Name]>;

type Reports = { [Name in ReportName]: (context: ReadContext, input: ReportInput<Name>) => ReportResult<Name> };

/** Reads from one snapshot, so that a concurrent write cannot make two figures of a report disagree. */
export function computeReport<Name extends ReportName>(
  context: ReadContext,
  name: Name,
  input: ReportInput<Name>,
): ReportResult<Name> {
  return context.database.runInSnapshot(() => (REPORTS as Reports)[name](context, input));
}
