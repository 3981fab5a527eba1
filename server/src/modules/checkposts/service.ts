import type { OperationContext, RequestContext } from '../../context.ts';
import type { Page } from '../../database/paging.ts';
import { assertUnique, requireRecord } from '../../http/problems.ts';
import { describeChanges, recordAuditEvent } from '../audit/service.ts';
import { assertActiveOffice } from '../offices/service.ts';
import { writeOnce, type Creation } from '../replay/service.ts';
import { findCheckpost, findCheckpostByName, selectCheckpostPage, upsertCheckpost } from './queries.ts';
import type { Checkpost, CheckpostChanges, CheckpostFields, CheckpostQuery, NewCheckpost } from './schemas.ts';

export function addCheckpost(context: OperationContext, id: string, fields: CheckpostFields): void {
  assertUnique('name', fields.name, id, findCheckpostByName(context.database, fields.name));
  assertActiveOffice(context, fields.officeId);
  upsertCheckpost(context.database, { ...fields, id, active: true });
  recordAuditEvent(context, { action: 'checkpost.created', targetId: id, targetLabel: fields.name });
}

export function getCheckpost(context: OperationContext, id: string): Checkpost {
  return requireRecord(findCheckpost(context.database, id), 'Checkpost', id);
}

export function listCheckposts(context: RequestContext, query: CheckpostQuery): Page<Checkpost> {
  return selectCheckpostPage(context.database, query);
}

export function createCheckpost(context: RequestContext, input: NewCheckpost): Creation<Checkpost> {
  return writeOnce(context, {
    operation: 'createCheckpost',
    input,
    write: () => addCheckpost(context, input.clientId, input),
    load: () => getCheckpost(context, input.clientId),
  });
}

export function updateCheckpost(context: OperationContext, id: string, changes: CheckpostChanges): Checkpost {
  return context.database.runInTransaction(() => {
    const currentCheckpost = getCheckpost(context, id);
    const checkpost = { ...currentCheckpost, ...changes };
    assertUnique('name', checkpost.name, id, findCheckpostByName(context.database, checkpost.name));
    if (checkpost.officeId !== currentCheckpost.officeId) assertActiveOffice(context, checkpost.officeId);
    upsertCheckpost(context.database, checkpost);
    const details = describeChanges(currentCheckpost, changes);
    recordAuditEvent(context, { action: 'checkpost.updated', targetId: id, targetLabel: checkpost.name, details });
    return getCheckpost(context, id);
  });
}
