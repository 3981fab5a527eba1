import type { Database, StoredRow } from '../../database/database.ts';
import type { Grievance, GrievanceSummary, NewGrievance } from './schemas.ts';

export type GrievanceSummaryRow = StoredRow<Omit<GrievanceSummary, 'dueAt' | 'isOverdue' | 'allowedActions'>>;
export type GrievanceRow = GrievanceSummaryRow &
  Pick<Grievance, 'officeName' | 'assignedToName' | 'description' | 'resolutionNote'>;
export type GrievanceState = Pick<GrievanceRow, 'status' | 'assignedTo' | 'resolutionNote' | 'resolvedAt'>;

export const SUMMARY_COLUMNS = `
  grievances.id, ref_no AS refNo, raised_by AS raisedBy,
  (SELECT full_name FROM users WHERE users.id = raised_by) AS raisedByName, grievances.office_id AS officeId,
  category, subject, status, is_confidential AS isConfidential, assigned_to AS assignedTo,
  grievances.created_at AS createdAt, resolved_at AS resolvedAt, updated_at AS updatedAt`;

const SELECT_GRIEVANCE = `
  SELECT ${SUMMARY_COLUMNS}, description, resolution_note AS resolutionNote,
    (SELECT name FROM offices WHERE offices.id = office_id) AS officeName,
    (SELECT full_name FROM users WHERE users.id = assigned_to) AS assignedToName
  FROM grievances`;

const JOB_BATCH_SIZE = 50;

export function findGrievance(database: Database, id: string): GrievanceRow | undefined {
  return database.findRow(`${SELECT_GRIEVANCE} WHERE id = @id`, { id });
}

/** Runs in the transaction of the insert, so a rollback leaves no gap. */
export function takeReferenceNumber(database: Database, year: number): number {
  return database.getRow<{ lastNumber: number }>(
    `INSERT INTO grievance_counters (year, last_number) VALUES (@year, 1)
     ON CONFLICT (year) DO UPDATE SET last_number = last_number + 1
     RETURNING last_number AS lastNumber`,
    { year },
  ).lastNumber;
}

export function insertGrievance(
  database: Database,
  grievance: NewGrievance & Pick<GrievanceRow, 'refNo' | 'raisedBy' | 'officeId' | 'createdAt' | 'updatedAt'>,
): void {
  database.run(
    `INSERT INTO grievances (id, ref_no, raised_by, office_id, category, subject, description, status,
       is_confidential, created_at, updated_at)
     VALUES (@clientId, @refNo, @raisedBy, @officeId, @category, @subject, @description, 'Submitted',
       coalesce(@isConfidential, 0), @createdAt, @updatedAt)`,
    grievance,
  );
}

export function updateGrievanceState(database: Database, grievance: GrievanceRow): void {
  database.run(
    `UPDATE grievances SET status = @status, assigned_to = @assignedTo, resolution_note = @resolutionNote,
       resolved_at = @resolvedAt, updated_at = @updatedAt
     WHERE id = @id`,
    grievance,
  );
}

export function listGrievancesResolvedBefore(
  database: Database,
  instant: string,
): (GrievanceRow & { resolvedAt: string })[] {
  return database.listRows(
    `${SELECT_GRIEVANCE} WHERE status = 'Resolved' AND resolved_at < @instant LIMIT ${JOB_BATCH_SIZE}`,
    { instant },
  );
}

export function listUnnotifiedOpenGrievances(database: Database, createdBefore: string): GrievanceRow[] {
  return database.listRows(
    `${SELECT_GRIEVANCE} WHERE is_open = 1 AND created_at < @createdBefore AND is_overdue_notified = 0
     LIMIT ${JOB_BATCH_SIZE}`,
    { createdBefore },
  );
}

export function markOverdueNotified(database: Database, id: string): void {
  database.run('UPDATE grievances SET is_overdue_notified = 1 WHERE id = @id', { id });
}

export function listOpenAssignedGrievances(database: Database, officialId: string): GrievanceRow[] {
  // The unary plus keeps SQLite on the assignee index.
  return database.listRows(`${SELECT_GRIEVANCE} WHERE assigned_to = @officialId AND +is_open = 1`, { officialId });
}
