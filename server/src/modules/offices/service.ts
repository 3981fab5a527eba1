import { randomUUID } from 'node:crypto';
import type { OperationContext, RequestContext } from '../../context.ts';
import type { Page } from '../../database/paging.ts';
import { assertUnique, createFieldProblem, requireRecord } from '../../http/problems.ts';
import { describeChanges, recordAuditEvent } from '../audit/service.ts';
import { writeOnce, type Creation } from '../replay/service.ts';
import { findOffice, findOfficeByName, selectOfficePage, upsertOffice } from './queries.ts';
import type { NewOffice, Office, OfficeChanges, OfficeFields, OfficeQuery } from './schemas.ts';

function addOffice(context: OperationContext, id: string, fields: OfficeFields): void {
  assertUnique('name', fields.name, id, findOfficeByName(context.database, fields.name));
  upsertOffice(context.database, { ...fields, id, active: true });
  recordAuditEvent(context, { action: 'office.created', targetId: id, targetLabel: fields.name });
}

/** Throws a field error unless `officeId` is an active office. */
export function assertActiveOffice(context: OperationContext, officeId: string): void {
  if (!findOffice(context.database, officeId)?.active) {
    throw createFieldProblem('officeId', 'INVALID', `officeId ${officeId} is not an active office.`);
  }
}

export function getOffice(context: OperationContext, id: string): Office {
  return requireRecord(findOffice(context.database, id), 'Office', id);
}

export function listOffices(context: RequestContext, query: OfficeQuery): Page<Office> {
  return selectOfficePage(context.database, query);
}

export function createOffice(context: RequestContext, input: NewOffice): Creation<Office> {
  return writeOnce(context, {
    operation: 'createOffice',
    input,
    write: () => addOffice(context, input.clientId, input),
    load: () => getOffice(context, input.clientId),
  });
}

/** Returns the id of the office with this name, after creating it if there is none. */
export function ensureOffice(context: OperationContext, fields: OfficeFields): string {
  const existingOffice = findOfficeByName(context.database, fields.name);
  if (existingOffice) return existingOffice.id;
  const id = randomUUID();
  addOffice(context, id, fields);
  return id;
}

export function updateOffice(context: OperationContext, id: string, changes: OfficeChanges): Office {
  return context.database.runInTransaction(() => {
    const currentOffice = getOffice(context, id);
    const office = { ...currentOffice, ...changes };
    assertUnique('name', office.name, id, findOfficeByName(context.database, office.name));
    upsertOffice(context.database, office);
    const details = describeChanges(currentOffice, changes);
    recordAuditEvent(context, { action: 'office.updated', targetId: id, targetLabel: office.name, details });
    return office;
  });
}
