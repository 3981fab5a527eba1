import type { ApiKeyContext, OperationContext } from '../../context.ts';
import { toKilograms } from '../../domain/etp.ts';
import { ProblemError } from '../../http/problems.ts';
import { updateLastUseTime } from '../api-keys/queries.ts';
import { recordAuditEvent } from '../audit/service.ts';
import {
  findLastIntakeTime,
  findPass,
  findPassRow,
  replacePassRow,
  updateLastIntakeTime,
  type PassRow,
} from './pass-queries.ts';
import type { PassFields, PassUpsertCounts, TransitPass } from './pass-schemas.ts';
import type { UpsertOutcome } from '../../domain/imports.ts';

/** Used and Cancelled are final, so a resent or stale batch cannot make a pass valid again. */
function needsUpdate(storedRow: PassRow, row: PassRow): boolean {
  if (storedRow.status === 'Used' || storedRow.status === 'Cancelled') return false;
  return Object.entries(storedRow).some(([field, value]) => row[field as keyof PassRow] !== value);
}

/**
 * Upserts `pass` by `passNo`. It validates nothing: the pass must already have the normalized form that
 * `passFieldsSchema` yields. A pass without `status` keeps its stored one, or starts as Active.
 */
export function upsertPass(
  { database }: OperationContext,
  pass: PassFields,
  { isDryRun = false }: { isDryRun?: boolean } = {},
): UpsertOutcome {
  const storedRow = findPassRow(database, pass.passNo);
  const status = pass.status ?? storedRow?.status ?? 'Active';
  const row = { ...pass, status, quantityKg: toKilograms(pass.quantityTonnes) };
  if (storedRow && !needsUpdate(storedRow, row)) return 'unchanged';
  if (!isDryRun) replacePassRow(database, row);
  return storedRow ? 'updated' : 'created';
}

export function upsertPasses(context: OperationContext, passes: PassFields[]): PassUpsertCounts {
  return context.database.runInTransaction(() => {
    const counts = { createdCount: 0, updatedCount: 0, unchangedCount: 0 };
    for (const pass of passes) counts[`${upsertPass(context, pass)}Count`] += 1;
    if (passes.length > 0) updateLastIntakeTime(context.database, context.now);
    return counts;
  });
}

/** The issuing system sends batches all day, so only an administrator's batch is an audit event. */
export function receivePasses(context: ApiKeyContext, passes: PassFields[]): PassUpsertCounts {
  return context.database.runInTransaction(() => {
    const counts = upsertPasses(context, passes);
    if (context.apiKey) updateLastUseTime(context.database, context.apiKey.id, context.now);
    else recordAuditEvent(context, { action: 'passes.received', targetLabel: `${passes.length}`, details: counts });
    return counts;
  });
}

export function getPass({ database }: OperationContext, passNo: string): TransitPass {
  const pass = findPass(database, passNo);
  if (pass) return pass;
  const passesLastReceivedAt = findLastIntakeTime(database);
  throw new ProblemError('NOT_FOUND', `Pass ${passNo} does not exist.`, {
    parameters: passesLastReceivedAt ? { passesLastReceivedAt } : {},
  });
}
