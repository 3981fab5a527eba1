import type { Database } from '../../database/database.ts';
import { toNameKey } from '../../domain/text.ts';
import type { Findings, Inspection, InspectionSummary } from './schemas.ts';

export type InspectionSummaryRow = Omit<InspectionSummary, 'allowedActions'>;

export interface InspectionRow extends Omit<
  Inspection,
  'allowedActions' | 'checklist' | 'photoUrls' | 'findingsPosition' | 'earlierScores'
> {
  /** JSON text. */
  checklist: string;
  findingsLat: number | null;
  findingsLng: number | null;
  findingsAccuracyMetres: number | null;
}

export type NewInspectionRow = Pick<
  InspectionRow,
  'id' | 'siteName' | 'siteType' | 'officeId' | 'inspectorId' | 'createdBy' | 'scheduledDate'
> &
  Partial<Pick<InspectionRow, 'lat' | 'lng' | 'followUpOf'>>;

interface Completion extends Findings {
  id: string;
  completedAt: string;
  completedDate: string;
  complianceScore: number | null;
}

export const SUMMARY_COLUMNS = `
  inspections.id, site_name AS siteName, site_type AS siteType, inspections.office_id AS officeId,
  (SELECT name FROM offices WHERE offices.id = inspections.office_id) AS officeName,
  inspector_id AS inspectorId, (SELECT full_name FROM users WHERE users.id = inspector_id) AS inspectorName,
  scheduled_date AS scheduledDate, status, compliance_score AS complianceScore, completed_at AS completedAt,
  follow_up_of AS followUpOf`;

const SELECT_INSPECTION = `
  SELECT ${SUMMARY_COLUMNS}, lat, lng, checklist, remarks, follow_up_date AS followUpDate, created_by AS createdBy,
    findings_lat AS findingsLat, findings_lng AS findingsLng, findings_accuracy_metres AS findingsAccuracyMetres,
    (SELECT full_name FROM users WHERE users.id = created_by) AS createdByName,
    (SELECT full_name FROM users WHERE users.id = cancelled_by) AS cancelledByName,
    (SELECT id FROM inspections AS follow_ups WHERE follow_ups.follow_up_of = inspections.id) AS followUpId
  FROM inspections`;

export function findInspection(database: Database, id: string): InspectionRow | undefined {
  return database.findRow(`${SELECT_INSPECTION} WHERE id = @id`, { id });
}

/** Earliest first. A negative `rowLimit` means no limit. */
export function listScheduledInspections(database: Database, inspectorId: string, rowLimit = -1): InspectionRow[] {
  return database.listRows(
    `${SELECT_INSPECTION} WHERE inspector_id = @inspectorId AND status = 'Scheduled'
     ORDER BY effective_date, sequence LIMIT +@rowLimit`,
    { inspectorId, rowLimit },
  );
}

export function countScheduledInspections(database: Database, inspectorId: string): number {
  const sql = "SELECT count(*) AS count FROM inspections WHERE inspector_id = @inspectorId AND status = 'Scheduled'";
  return database.getRow<{ count: number }>(sql, { inspectorId }).count;
}

export function insertInspection(database: Database, inspection: NewInspectionRow, createdAt: string): void {
  database.run(
    `INSERT INTO inspections (id, site_name, site_key, site_type, office_id, inspector_id, created_by, status,
       scheduled_date, effective_date, lat, lng, follow_up_of, created_at)
     VALUES (@id, @siteName, @siteKey, @siteType, @officeId, @inspectorId, @createdBy, 'Scheduled',
       @scheduledDate, @scheduledDate, @lat, @lng, @followUpOf, @createdAt)`,
    { ...inspection, siteKey: toNameKey(inspection.siteName), createdAt },
  );
}

/** A site that was scheduled without a location takes the position of the findings. */
export function markInspectionCompleted(database: Database, completion: Completion): void {
  database.run(
    `UPDATE inspections SET status = 'Completed', cancelled_by = NULL, completed_at = @completedAt,
       effective_date = @completedDate, checklist = @checklist, compliance_score = @complianceScore,
       remarks = coalesce(@remarks, ''), follow_up_date = @followUpDate, lat = coalesce(lat, @lat),
       lng = coalesce(lng, @lng), findings_lat = @lat, findings_lng = @lng, findings_accuracy_metres = @accuracyMetres
     WHERE id = @id`,
    { ...completion, checklist: JSON.stringify(completion.checklist) },
  );
}

export function markInspectionCancelled(database: Database, id: string, userId: string): void {
  database.run("UPDATE inspections SET status = 'Cancelled', cancelled_by = @userId WHERE id = @id", { id, userId });
}

export function updateInspector(database: Database, id: string, inspectorId: string): void {
  database.run('UPDATE inspections SET inspector_id = @inspectorId WHERE id = @id', { id, inspectorId });
}
