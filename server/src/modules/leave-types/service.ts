import type { OperationContext, RequestContext } from '../../context.ts';
import { assertUnique, requireRecord } from '../../http/problems.ts';
import { getCurrentYear } from '../../time-zone.ts';
import { describeChanges, recordAuditEvent } from '../audit/service.ts';
import { writeOnce, type Creation } from '../replay/service.ts';
import { findLeaveType, findLeaveTypeByName, selectLeaveTypes, upsertLeaveType } from './queries.ts';
import type { LeaveType, LeaveTypeChanges, NewLeaveType } from './schemas.ts';

// The first quota also covers earlier years, which a backdated request in January reaches.
const INITIAL_QUOTA_YEAR = 0;

export function getLeaveType(context: OperationContext, id: string): LeaveType {
  return requireRecord(findLeaveType(context.database, id), 'Leave type', id);
}

export function listAllLeaveTypes(context: OperationContext): LeaveType[] {
  return selectLeaveTypes(context.database);
}

export function listActiveLeaveTypes(context: OperationContext): LeaveType[] {
  return listAllLeaveTypes(context).filter(({ active }) => active);
}

export function createLeaveType(context: RequestContext, input: NewLeaveType): Creation<LeaveType> {
  const { clientId: id, name, ...details } = input;
  return writeOnce(context, {
    operation: 'createLeaveType',
    input,
    write() {
      assertUnique('name', name, id, findLeaveTypeByName(context.database, name));
      upsertLeaveType(context.database, { ...details, id, name, active: true }, INITIAL_QUOTA_YEAR);
      recordAuditEvent(context, { action: 'leaveType.created', targetId: id, targetLabel: name, details });
    },
    load: () => getLeaveType(context, id),
  });
}

export function updateLeaveType(context: OperationContext, id: string, changes: LeaveTypeChanges): LeaveType {
  return context.database.runInTransaction(() => {
    const currentLeaveType = getLeaveType(context, id);
    const leaveType = { ...currentLeaveType, ...changes };
    assertUnique('name', leaveType.name, id, findLeaveTypeByName(context.database, leaveType.name));
    upsertLeaveType(context.database, leaveType, getCurrentYear(context));
    const details = describeChanges(currentLeaveType, changes);
    recordAuditEvent(context, { action: 'leaveType.updated', targetId: id, targetLabel: leaveType.name, details });
    return leaveType;
  });
}
