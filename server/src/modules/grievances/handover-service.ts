import type { OperationContext } from '../../context.ts';
import { isEligibleAssignee, listResponsibleIds } from './access.ts';
import { applyAssignment } from './action-service.ts';
import { changeGrievanceState, notifyAboutGrievance } from './changes.ts';
import { listOpenAssignedGrievances, type GrievanceRow } from './queries.ts';

function unassignGrievance(context: OperationContext, currentGrievance: GrievanceRow): void {
  const state = { status: 'Submitted', assignedTo: null } as const;
  const grievance = changeGrievanceState(context, currentGrievance, state, { type: 'assign' });
  notifyAboutGrievance(context, grievance, 'grievanceUnassigned', [
    grievance.raisedBy,
    ...listResponsibleIds(context, grievance),
  ]);
}

/**
 * Gives the open grievances of `officialId` to `successorId`, which may be the same user. One that the successor may
 * not handle becomes unassigned. It returns nothing and never refuses, so the caller learns nothing about them.
 */
export function handOverGrievances(context: OperationContext, officialId: string, successorId: string): void {
  for (const grievance of listOpenAssignedGrievances(context.database, officialId)) {
    if (isEligibleAssignee(context, grievance, successorId)) applyAssignment(context, grievance, successorId);
    else unassignGrievance(context, grievance);
  }
}
