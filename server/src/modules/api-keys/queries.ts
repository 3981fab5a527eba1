import type { Database } from '../../database/database.ts';
import { mapPage, toPage, toPageParameters, type Page, type PageRequest } from '../../database/paging.ts';
import { joinConditions } from '../../database/sql.ts';
import type { ApiKey } from './schemas.ts';

type ApiKeyRow = Omit<ApiKey, 'active'>;

const API_KEY_COLUMNS = `id, name, key_prefix AS keyPrefix, created_at AS createdAt, last_used_at AS lastUsedAt,
  revoked_at AS revokedAt`;

function toApiKey(row: ApiKeyRow): ApiKey {
  return { ...row, active: row.revokedAt === null };
}

export function findApiKey(database: Database, id: string): ApiKey | undefined {
  const row = database.findRow<ApiKeyRow>(`SELECT ${API_KEY_COLUMNS} FROM api_keys WHERE id = @id`, { id });
  return row && toApiKey(row);
}

export function findActiveApiKeyByHash(database: Database, keyHash: string): Pick<ApiKey, 'id' | 'name'> | undefined {
  return database.findRow('SELECT id, name FROM api_keys WHERE key_hash = @keyHash AND revoked_at IS NULL', {
    keyHash,
  });
}

export function selectApiKeyPage(database: Database, page: PageRequest): Page<ApiKey> {
  const rows = database.listRows<ApiKeyRow & { sequence: number }>(
    `SELECT rowid AS sequence, ${API_KEY_COLUMNS} FROM api_keys
     WHERE ${joinConditions([page.cursor && '(created_at, rowid) < (@cursorValue, @cursorSequence)'])}
     ORDER BY created_at DESC, rowid DESC LIMIT +@rowLimit`,
    toPageParameters(page),
  );
  return mapPage(
    toPage(rows, page, (row) => row.createdAt),
    toApiKey,
  );
}

export function insertApiKey(
  database: Database,
  apiKey: Pick<ApiKey, 'id' | 'name' | 'keyPrefix' | 'createdAt'> & { keyHash: string },
): void {
  database.run(
    `INSERT INTO api_keys (id, name, key_hash, key_prefix, created_at)
     VALUES (@id, @name, @keyHash, @keyPrefix, @createdAt)`,
    apiKey,
  );
}

export function updateApiKeyRow(database: Database, apiKey: Pick<ApiKey, 'id' | 'name' | 'revokedAt'>): void {
  database.run('UPDATE api_keys SET name = @name, revoked_at = @revokedAt WHERE id = @id', apiKey);
}

export function updateLastUseTime(database: Database, id: string, lastUsedAt: string): void {
  database.run('UPDATE api_keys SET last_used_at = @lastUsedAt WHERE id = @id', { id, lastUsedAt });
}
