import type { Database } from '../../database/database.ts';
import type { PassFields, TransitPass } from './pass-schemas.ts';

export type PassRow = Omit<Required<PassFields>, 'quantityTonnes'> & { quantityKg: number };

const PASS_COLUMNS = `pass_no AS passNo, issued_at AS issuedAt, valid_until AS validUntil, mineral,
  vehicle_reg_no AS vehicleRegNo, origin, destination, status`;

export function findPass(database: Database, passNo: string): TransitPass | undefined {
  return database.findRow(
    `SELECT ${PASS_COLUMNS}, quantity_kg / 1000.0 AS quantityTonnes, used_at AS usedAt,
       (SELECT name FROM checkposts WHERE id = used_checkpost_id) AS usedAtCheckpostName
     FROM transit_passes WHERE pass_no = @passNo`,
    { passNo },
  );
}

export function findPassRow(database: Database, passNo: string): PassRow | undefined {
  return database.findRow(
    `SELECT ${PASS_COLUMNS}, quantity_kg AS quantityKg FROM transit_passes WHERE pass_no = @passNo`,
    { passNo },
  );
}

export function replacePassRow(database: Database, pass: PassRow): void {
  database.run(
    `REPLACE INTO transit_passes
       (pass_no, issued_at, valid_until, mineral, quantity_kg, vehicle_reg_no, origin, destination, status)
     VALUES (@passNo, @issuedAt, @validUntil, @mineral, @quantityKg, @vehicleRegNo, @origin, @destination, @status)`,
    pass,
  );
}

export function markPassUsed(database: Database, use: { passNo: string; at: string; checkpostId: string }): void {
  database.run(
    "UPDATE transit_passes SET status = 'Used', used_at = @at, used_checkpost_id = @checkpostId WHERE pass_no = @passNo",
    use,
  );
}

export function findLastIntakeTime(database: Database): string | undefined {
  return database.findRow<{ at: string }>('SELECT last_received_at AS at FROM pass_intake')?.at;
}

export function updateLastIntakeTime(database: Database, at: string): void {
  database.run('REPLACE INTO pass_intake (id, last_received_at) VALUES (1, @at)', { at });
}
