import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { OperationContext } from '../../context.ts';
import type { AuditAction } from './actions.ts';
import { insertAuditEvent } from './queries.ts';

interface AuditEntry {
  action: AuditAction;
  targetId?: string;
  /** The target's name or code at the time of the event. */
  targetLabel: string;
  details?: object;
}

/** Call inside the transaction of the change that it describes. */
export function recordAuditEvent(context: OperationContext, { details = {}, ...entry }: AuditEntry): void {
  insertAuditEvent(context.database, {
    ...entry,
    id: randomUUID(),
    actorId: context.user?.id,
    details: JSON.stringify(details),
    at: context.now,
  });
}

/** Returns `{ field: { from, to } }` for each field of `changes` that differs from `record`. */
export function describeChanges<Entity extends object>(
  record: Entity,
  changes: Partial<Entity>,
): Record<string, { from: unknown; to: unknown }> {
  const differences = Object.entries(changes)
    .map(([field, to]) => [field, { from: record[field as keyof Entity], to }] as const)
    .filter(([, { from, to }]) => !isDeepStrictEqual(from, to));
  return Object.fromEntries(differences);
}
