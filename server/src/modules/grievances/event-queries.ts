import type { Database } from '../../database/database.ts';
import { toPage, toPageParameters, type Page, type PageRequest } from '../../database/paging.ts';
import { joinConditions } from '../../database/sql.ts';
import type { GrievanceEvent } from './schemas.ts';

export type NewGrievanceEvent = Pick<GrievanceEvent, 'id' | 'grievanceId' | 'type' | 'text' | 'at'> &
  Partial<Pick<GrievanceEvent, 'actorId' | 'fromStatus' | 'toStatus' | 'assignedTo'>>;

const EVENT_COLUMNS = `
  id, grievance_id AS grievanceId, actor_id AS actorId, type, text, from_status AS fromStatus, to_status AS toStatus,
  assigned_to AS assignedTo, at, (SELECT full_name FROM users WHERE users.id = actor_id) AS actorName,
  (SELECT full_name FROM users WHERE users.id = assigned_to) AS assignedToName`;

export function insertGrievanceEvent(database: Database, event: NewGrievanceEvent): void {
  database.run(
    `INSERT INTO grievance_events (id, grievance_id, actor_id, type, text, from_status, to_status, assigned_to, at)
     VALUES (@id, @grievanceId, @actorId, @type, @text, @fromStatus, @toStatus, @assignedTo, @at)`,
    event,
  );
}

export function listTimeline(database: Database, grievanceId: string): GrievanceEvent[] {
  return database.listRows(
    `SELECT ${EVENT_COLUMNS} FROM grievance_events WHERE grievance_id = @grievanceId ORDER BY at DESC, sequence DESC`,
    { grievanceId },
  );
}

export function selectEventPage(database: Database, grievanceId: string, page: PageRequest): Page<GrievanceEvent> {
  const conditions = joinConditions([
    'grievance_id = @grievanceId',
    page.cursor && '(at, sequence) < (@cursorValue, @cursorSequence)',
  ]);
  const rows = database.listRows<GrievanceEvent & { sequence: number }>(
    `SELECT sequence, ${EVENT_COLUMNS} FROM grievance_events WHERE ${conditions}
     ORDER BY at DESC, sequence DESC LIMIT +@rowLimit`,
    { ...toPageParameters(page), grievanceId },
  );
  return toPage(rows, page, (row) => row.at);
}
