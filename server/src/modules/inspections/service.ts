import { randomUUID } from 'node:crypto';
import type { OperationContext, RequestContext } from '../../context.ts';
import { computeComplianceScore } from '../../domain/inspections.ts';
import { clampCaptureTime } from '../../domain/time.ts';
import { createFieldProblem, ProblemError } from '../../http/problems.ts';
import { toLocalDate } from '../../time-zone.ts';
import { writeOnce, type Creation } from '../replay/service.ts';
import { findActiveOfficial } from '../users/official-queries.ts';
import { findUser } from '../users/queries.ts';
import { getInspectionRow, getVisibleInspection } from './access.ts';
import { publishInspectionUpdate, reportInspectionChange } from './changes.ts';
import { toInspection } from './presentation.ts';
import {
  insertInspection,
  listScheduledInspections,
  markInspectionCancelled,
  markInspectionCompleted,
  updateInspector,
  type NewInspectionRow,
} from './queries.ts';
import type { Findings, Inspection, NewInspection } from './schemas.ts';

export function getInspection(context: RequestContext, inspectionId: string): Inspection {
  return toInspection(context, getVisibleInspection(context, inspectionId));
}

function assertCoordinatePair({ lat, lng }: { lat?: number; lng?: number }): void {
  if ((lat === undefined) !== (lng === undefined)) {
    throw createFieldProblem(lat === undefined ? 'lat' : 'lng', 'REQUIRED', 'lat and lng must be given together.');
  }
}

function scheduleInspection(context: RequestContext, inspection: NewInspectionRow, createdAt: string): void {
  insertInspection(context.database, inspection, createdAt);
  reportInspectionChange(context, inspection.id, 'inspection.scheduled');
}

export function createInspection(context: RequestContext, input: NewInspection): Creation<Inspection> {
  const { user, now } = context;
  return writeOnce(context, {
    operation: 'createInspection',
    input,
    write() {
      assertCoordinatePair(input);
      if (!findActiveOfficial(context.database, input.inspectorId)) {
        throw createFieldProblem(
          'inspectorId',
          'INVALID',
          `inspectorId ${input.inspectorId} is not an active official.`,
        );
      }
      // A statewide official schedules work for the inspector's office.
      const { officeId } = (user.hasStatewideScope && findUser(context.database, input.inspectorId)) || user;
      const inspection = { ...input, id: input.clientId, officeId, createdBy: user.id };
      scheduleInspection(context, inspection, clampCaptureTime(input.capturedAt, now));
    },
    // No scope check: a replay must succeed after the creator's transfer.
    load: () => toInspection(context, getInspectionRow(context, input.clientId)),
  });
}

function completeInspection(context: RequestContext, id: string, findings: Findings): void {
  const { inspectorId, status } = getVisibleInspection(context, id);
  if (inspectorId !== context.user.id) {
    throw new ProblemError('FORBIDDEN', `Only the inspector can record the findings of inspection ${id}.`);
  }
  // Cancelled is accepted, because the visit may have taken place offline before the cancellation was known.
  if (status === 'Completed') throw new ProblemError('INVALID_STATE', `Inspection ${id} is already Completed.`);
  assertCoordinatePair(findings);
  const { checklist, followUpDate, capturedAt } = findings;
  const completedAt = clampCaptureTime(capturedAt, context.now);
  const completedDate = toLocalDate(completedAt, context.config.timeZone);
  if (followUpDate && followUpDate < completedDate) {
    throw createFieldProblem('followUpDate', 'INVALID', `followUpDate ${followUpDate} is before ${completedDate}.`);
  }

  const complianceScore = computeComplianceScore(checklist);
  markInspectionCompleted(context.database, { ...findings, id, completedAt, completedDate, complianceScore });
  const inspection = reportInspectionChange(context, id, 'inspection.completed');
  if (followUpDate) {
    const followUp = { id: randomUUID(), scheduledDate: followUpDate, followUpOf: id, createdBy: inspectorId };
    scheduleInspection(context, { ...inspection, ...followUp }, completedAt);
  }
}

export function recordFindings(context: RequestContext, inspectionId: string, findings: Findings): Inspection {
  return writeOnce(context, {
    operation: 'recordFindings',
    input: { ...findings, inspectionId },
    write: () => completeInspection(context, inspectionId, findings),
    load: () => getInspection(context, inspectionId),
  }).record;
}

export function cancelInspection(context: RequestContext, inspectionId: string): Inspection {
  return context.database.runInTransaction(() => {
    const { status } = getVisibleInspection(context, inspectionId);
    if (status !== 'Scheduled') throw new ProblemError('INVALID_STATE', `Inspection ${inspectionId} is ${status}.`);
    markInspectionCancelled(context.database, inspectionId, context.user.id);
    return toInspection(context, reportInspectionChange(context, inspectionId, 'inspection.cancelled'));
  });
}

/** Moves an official's Scheduled inspections to `successorId`, an active official. Call inside a transaction. */
export function reassignScheduledInspections(
  context: OperationContext,
  inspectorId: string,
  successorId: string,
): void {
  for (const inspection of listScheduledInspections(context.database, inspectorId)) {
    updateInspector(context.database, inspection.id, successorId);
    reportInspectionChange(context, inspection.id, 'inspection.reassigned');
    // The former inspector may no longer be a viewer, and their phone must drop its offline copy.
    publishInspectionUpdate(context, inspection, [inspectorId]);
  }
}
