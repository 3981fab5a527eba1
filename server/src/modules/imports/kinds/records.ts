import { isDeepStrictEqual } from 'node:util';
import type { OperationContext } from '../../../context.ts';
import { findOfficeByName } from '../../offices/queries.ts';
import { CellError } from '../row-errors.ts';
import type { UpsertOutcome } from '../../../domain/imports.ts';

/** Returns the id of the record that `field` refers to. A deactivated record is valid only as the current link. */
export function requireLink(
  field: string,
  record: { id: string; active: boolean } | undefined,
  currentId?: string | null,
): string {
  if (!record) throw new CellError('NOT_FOUND', { field });
  if (!record.active && record.id !== currentId) throw new CellError('INACTIVE', { field });
  return record.id;
}

export function requireOfficeId(context: OperationContext, name: string, currentId?: string | null): string {
  return requireLink('office', findOfficeByName(context.database, name), currentId);
}

/** Calls `update` with the defined `fields` that differ from `record`, if there are any. */
export function updateIfChanged<Fields extends object>(
  record: NoInfer<{ [Field in keyof Fields]: unknown }>,
  fields: Fields,
  update: (changes: Partial<Fields>) => void,
): UpsertOutcome {
  const changes = Object.entries(fields).filter(
    ([field, value]) => value !== undefined && !isDeepStrictEqual(value, record[field as keyof Fields]),
  );
  if (changes.length === 0) return 'unchanged';
  update(Object.fromEntries(changes) as Partial<Fields>);
  return 'updated';
}
