import type { Database } from '../../database/database.ts';
import type { AuditAction } from './actions.ts';

interface NewAuditRow {
  id: string;
  actorId: string | undefined;
  action: AuditAction;
  targetId?: string;
  targetLabel: string;
  details: string;
  at: string;
}

export function insertAuditEvent(database: Database, row: NewAuditRow): void {
  database.run(
    `INSERT INTO audit_events (id, actor_id, action, target_id, target_label, details, at)
     VALUES (@id, @actorId, @action, @targetId, @targetLabel, @details, @at)`,
    row,
  );
}
