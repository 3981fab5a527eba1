import { computeComplianceScore } from '@domain/inspections';
import type { Inspection, Profile } from '@/services/api/generated';
import type { DisplayedItem } from '../outbox/types';
import { listAnsweredItems, type FindingsValues, type InspectionValues } from './outboxKinds';

/** Returns the record that a queued inspection becomes, as far as the phone knows it. */
export function buildQueuedInspection({ id, payload }: DisplayedItem<InspectionValues>, profile: Profile): Inspection {
  const { inspector, position, ...fields } = payload;
  const isInspector = inspector.id === profile.id;
  return {
    ...fields,
    id,
    status: 'Scheduled',
    officeId: profile.officeId,
    // The server chooses the office when a statewide official schedules for someone else.
    officeName: isInspector || !profile.hasStatewideScope ? profile.officeName : '',
    inspectorId: inspector.id,
    inspectorName: inspector.fullName,
    createdBy: profile.id,
    createdByName: profile.fullName,
    cancelledByName: null,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    allowedActions: isInspector ? ['recordFindings'] : [],
    checklist: [],
    remarks: '',
    photoUrls: [],
    earlierScores: [],
    complianceScore: null,
    completedAt: null,
    findingsPosition: null,
    followUpDate: null,
    followUpId: null,
    followUpOf: null,
  };
}

export function applyQueuedFindings(
  inspection: Inspection,
  { payload, createdAt }: DisplayedItem<FindingsValues>,
): Inspection {
  return {
    ...inspection,
    status: 'Completed',
    allowedActions: [],
    cancelledByName: null,
    completedAt: createdAt,
    checklist: listAnsweredItems(payload.checklist),
    complianceScore: computeComplianceScore(payload.checklist),
    remarks: payload.remarks,
    findingsPosition: payload.position,
    followUpDate: payload.followUpDate || null,
  };
}
