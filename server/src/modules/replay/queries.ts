import type { Database } from '../../database/database.ts';

export interface ClientRequest {
  clientId: string;
  userId: string;
  requestHash: string;
}

export function findClientRequest(database: Database, clientId: string): ClientRequest | undefined {
  return database.findRow(
    `SELECT client_id AS clientId, user_id AS userId, request_hash AS requestHash
     FROM client_requests WHERE client_id = @clientId`,
    { clientId },
  );
}

export function insertClientRequest(database: Database, request: ClientRequest): void {
  database.run(
    'INSERT INTO client_requests (client_id, user_id, request_hash) VALUES (@clientId, @userId, @requestHash)',
    request,
  );
}

/** Imports, commands and follow-ups give ids to records of these tables, with no row in `client_requests`. */
const SELECT_SERVER_ASSIGNED_ID = ['users', 'offices', 'checkposts', 'vehicles', 'holidays', 'inspections']
  .map((table) => `SELECT 1 FROM ${table} WHERE id = @id`)
  .join(' UNION ALL ');

export function isRecordIdTaken(database: Database, id: string): boolean {
  return database.findRow(SELECT_SERVER_ASSIGNED_ID, { id }) !== undefined;
}
