import type { OperationContext } from '../../context.ts';
import { getHandoverNeed } from '../../domain/handover.ts';
import { createFieldProblem, ProblemError } from '../../http/problems.ts';
import { handOverGrievances } from '../grievances/handover-service.ts';
import { listOpenAssignedGrievances } from '../grievances/queries.ts';
import { countScheduledInspections } from '../inspections/queries.ts';
import { reassignScheduledInspections } from '../inspections/service.ts';
import { findActiveOfficial } from './official-queries.ts';
import { listReportingStaffIds } from './queries.ts';
import type { User } from './schemas.ts';

export interface ApproverChange {
  userId: string;
  approverId: string | null;
}

/** One flag for all kinds of work, because a count would tell an administrator about grievances. */
export function hasOpenWork({ database }: OperationContext, officialId: string): boolean {
  return (
    listReportingStaffIds(database, officialId).length > 0 ||
    countScheduledInspections(database, officialId) > 0 ||
    listOpenAssignedGrievances(database, officialId).length > 0
  );
}

export function assertValidSuccessor(
  context: OperationContext,
  currentUser: User,
  user: User,
  successorId: string | undefined,
): void {
  if (successorId && (successorId === user.id || !findActiveOfficial(context.database, successorId))) {
    throw createFieldProblem('successorId', 'INVALID', `successorId ${successorId} must be another active official.`);
  }
  if (!successorId && getHandoverNeed(currentUser, user) === 'required' && hasOpenWork(context, user.id)) {
    throw new ProblemError('SUCCESSOR_REQUIRED', `User ${user.id} has open work, so successorId is required.`);
  }
}

/** Call after the official's own change is stored, in the same transaction. */
export function handOverRecords(context: OperationContext, officialId: string, successorId: string | undefined): void {
  // Without a successor, this still releases confidential grievances after a loss of statewide scope.
  handOverGrievances(context, officialId, successorId ?? officialId);
  if (successorId) reassignScheduledInspections(context, officialId, successorId);
}

/** Nobody approves their own leave, so a successor who reported to the official gets the official's approver. */
export function listApproverChanges(context: OperationContext, official: User, successorId: string): ApproverChange[] {
  const { approverId } = official;
  const canInheritApprover =
    approverId && approverId !== successorId && findActiveOfficial(context.database, approverId);
  const inheritedApproverId = canInheritApprover ? approverId : null;
  return listReportingStaffIds(context.database, official.id).map((userId) => ({
    userId,
    approverId: userId === successorId ? inheritedApproverId : successorId,
  }));
}
