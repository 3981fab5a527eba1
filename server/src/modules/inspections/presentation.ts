import type { RequestContext } from '../../context.ts';
import { listPhotoUrls } from '../photos/queries.ts';
import { listAllowedActions } from './access.ts';
import type { InspectionRow, InspectionSummaryRow } from './queries.ts';
import type { Inspection, InspectionSummary } from './schemas.ts';
import { listEarlierScores } from './site-queries.ts';

export function toInspectionSummary(context: RequestContext, row: InspectionSummaryRow): InspectionSummary {
  return { ...row, allowedActions: listAllowedActions(context.user, row) };
}

export function toInspection(context: RequestContext, inspectionRow: InspectionRow): Inspection {
  const { findingsLat: lat, findingsLng: lng, findingsAccuracyMetres: accuracyMetres, ...row } = inspectionRow;
  return {
    ...row,
    ...toInspectionSummary(context, row),
    checklist: JSON.parse(row.checklist),
    findingsPosition: lat === null || lng === null ? null : { lat, lng, accuracyMetres },
    photoUrls: listPhotoUrls(context.database, row.id),
    earlierScores: listEarlierScores(context, row),
  };
}
