import type { Database } from '../../database/database.ts';
import { getYearRange } from '../../domain/leave.ts';
import type { RecordCounts } from './schemas.ts';

export function countActiveRecords(database: Database, year: number): RecordCounts {
  return database.getRow(
    `SELECT
       (SELECT count(*) FROM users WHERE active = 1) AS users,
       (SELECT count(*) FROM offices WHERE active = 1) AS offices,
       (SELECT count(*) FROM checkposts WHERE active = 1) AS checkposts,
       (SELECT count(*) FROM vehicles WHERE active = 1) AS vehicles,
       (SELECT count(*) FROM leave_types WHERE active = 1) AS leaveTypes,
       (SELECT count(*) FROM holidays WHERE active = 1 AND date BETWEEN @startDate AND @endDate) AS holidays,
       (SELECT count(*) FROM checklist_templates) AS checklists,
       (SELECT count(*) FROM api_keys WHERE revoked_at IS NULL) AS apiKeys`,
    getYearRange(year),
  );
}

export function hasTransitPass(database: Database): boolean {
  return database.findRow('SELECT 1 FROM transit_passes LIMIT 1') !== undefined;
}
