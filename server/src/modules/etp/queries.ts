import type { Database } from '../../database/database.ts';
import { toKilograms } from '../../domain/etp.ts';
import { toRegistrationKey } from '../../domain/registrations.ts';
import type { Assessment, RecentFlag, Verification } from './schemas.ts';

export type VerificationRecord = Omit<Verification, 'allowedActions'>;

export interface VerificationRow extends Omit<VerificationRecord, 'pass' | 'reasons' | 'reviewReasons'> {
  pass: string | null;
  reasons: string;
  reviewReasons: string;
}

export const VERIFICATION_COLUMNS = `id, id AS clientId, pass_no AS passNo, seen_vehicle_reg_no AS seenVehicleRegNo,
  observed_quantity_kg / 1000.0 AS observedQuantityTonnes, at, received_at AS receivedAt, pass, remark,
  computed_verdict AS computedVerdict, verdict, reasons, office_id AS officeId, checkpost_id AS checkpostId,
  (SELECT name FROM checkposts WHERE id = verifications.checkpost_id) AS checkpostName, operator_id AS operatorId,
  (SELECT full_name FROM users WHERE id = operator_id) AS operatorName, review_reasons AS reviewReasons,
  review_status AS reviewStatus, (SELECT full_name FROM users WHERE id = reviewed_by) AS reviewedByName,
  reviewed_at AS reviewedAt, review_note AS reviewNote`;

export function toVerificationRecord(row: VerificationRow): VerificationRecord {
  return {
    ...row,
    pass: row.pass === null ? null : JSON.parse(row.pass),
    reasons: JSON.parse(row.reasons),
    reviewReasons: JSON.parse(row.reviewReasons),
  };
}

export function findVerification(database: Database, id: string): VerificationRecord | undefined {
  const sql = `SELECT ${VERIFICATION_COLUMNS} FROM verifications WHERE id = @id`;
  const row = database.findRow<VerificationRow>(sql, { id });
  return row && toVerificationRecord(row);
}

export interface NewVerificationRow
  extends Assessment, Pick<Verification, 'id' | 'checkpostId' | 'operatorId' | 'remark' | 'receivedAt'> {
  localDate: string;
  reviewReasons: Verification['reviewReasons'];
}

export function insertVerification(database: Database, verification: NewVerificationRow): void {
  const { passNo, seenVehicleRegNo, observedQuantityTonnes, reasons, reviewReasons, pass } = verification;
  const seenVehicleKey = toRegistrationKey(seenVehicleRegNo);
  database.run(
    `INSERT INTO verifications (id, office_id, checkpost_id, operator_id, at, local_date, received_at, pass_no,
       seen_vehicle_reg_no, seen_vehicle_key, search_key, observed_quantity_kg, computed_verdict, verdict, reasons,
       review_reasons, review_status, remark, pass)
     VALUES (@id, (SELECT office_id FROM checkposts WHERE id = @checkpostId), @checkpostId, @operatorId, @at,
       @localDate, @receivedAt, @passNo, @seenVehicleRegNo, @seenVehicleKey, @searchKey, @observedQuantityKg,
       @computedVerdict, @verdict, @reasons, @reviewReasons, @reviewStatus, @remark, @pass)`,
    {
      ...verification,
      seenVehicleKey,
      searchKey: `${toRegistrationKey(passNo)} ${seenVehicleKey}`,
      observedQuantityKg: observedQuantityTonnes && toKilograms(observedQuantityTonnes),
      reasons: JSON.stringify(reasons),
      reviewReasons: JSON.stringify(reviewReasons),
      reviewStatus: reviewReasons.length > 0 ? 'Open' : null,
      pass: pass && JSON.stringify(pass),
    },
  );
}

export function hasFlagOnPass(database: Database, passNo: string): boolean {
  const sql = "SELECT 1 FROM verifications WHERE pass_no = @passNo AND verdict = 'Flagged' LIMIT 1";
  return database.findRow(sql, { passNo }) !== undefined;
}

export function findLatestFlag(database: Database, registration: string, since: string): RecentFlag | undefined {
  return database.findRow(
    `SELECT name AS checkpostName, at FROM verifications JOIN checkposts ON checkposts.id = checkpost_id
     WHERE seen_vehicle_key = @vehicleKey AND verdict = 'Flagged' AND at >= @since ORDER BY at DESC LIMIT 1`,
    { vehicleKey: toRegistrationKey(registration), since },
  );
}

export function markReviewClosed(
  database: Database,
  review: { id: string; reviewedBy: string; reviewedAt: string; note: string },
): void {
  database.run(
    `UPDATE verifications SET review_status = 'Closed', reviewed_by = @reviewedBy, reviewed_at = @reviewedAt,
       review_note = @note WHERE id = @id`,
    review,
  );
}
