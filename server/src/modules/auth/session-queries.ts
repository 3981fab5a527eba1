import type { Session } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import { getPermissions, type Role } from './permissions.ts';

interface SessionRow {
  accountId: string;
  login: string;
  mustChangePassword: number;
  userId: string | null;
  fullName: string;
  roles: string;
  hasStatewideScope: number;
  officeId: string;
  checkpostId: string | null;
  vehicleId: string | null;
  approverId: string | null;
}

export interface RefreshToken {
  tokenHash: string;
  sessionId: string;
  expiresAt: string;
}

/** Returns undefined for a revoked session and for a deactivated user. */
export function findSession(database: Database, sessionId: string): Session | undefined {
  const row = database.findRow<SessionRow>(
    `SELECT account_id AS accountId, login, password_expires_at IS NOT NULL AS mustChangePassword,
       users.id AS userId, full_name AS fullName, roles, has_statewide_scope AND is_official AS hasStatewideScope,
       office_id AS officeId, checkpost_id AS checkpostId, vehicle_id AS vehicleId, approver_id AS approverId
     FROM sessions
     JOIN accounts ON accounts.id = account_id
     LEFT JOIN users ON users.auth_subject = account_id
     WHERE sessions.id = @sessionId AND users.active IS NOT 0`,
    { sessionId },
  );
  if (!row) return undefined;
  const { accountId, login, mustChangePassword, userId, roles, hasStatewideScope } = row;
  const user =
    userId === null
      ? undefined
      : {
          fullName: row.fullName,
          officeId: row.officeId,
          checkpostId: row.checkpostId,
          vehicleId: row.vehicleId,
          approverId: row.approverId,
          id: userId,
          permissions: getPermissions(JSON.parse(roles)),
          hasStatewideScope: hasStatewideScope === 1,
        };
  return { id: sessionId, accountId, login, mustChangePassword: mustChangePassword === 1, user };
}

export function listAccountRoles(database: Database, accountId: string): Role[] {
  const row = database.findRow<{ roles: string }>('SELECT roles FROM users WHERE auth_subject = @accountId', {
    accountId,
  });
  return row ? JSON.parse(row.roles) : [];
}

export function upsertSession(database: Database, session: { id: string; accountId: string; expiresAt: string }): void {
  database.run(
    `INSERT INTO sessions (id, account_id, expires_at) VALUES (@id, @accountId, @expiresAt)
     ON CONFLICT (id) DO UPDATE SET expires_at = @expiresAt`,
    session,
  );
}

export function deleteSession(database: Database, sessionId: string): void {
  database.run('DELETE FROM sessions WHERE id = @sessionId', { sessionId });
}

export function deleteAccountSessions(database: Database, accountId: string): void {
  database.run('DELETE FROM sessions WHERE account_id = @accountId', { accountId });
}

/** Returns the number of deleted rows. */
export function deleteExpiredCredentials(database: Database, now: string): number {
  const tokenCount = database.run('DELETE FROM refresh_tokens WHERE expires_at < @now LIMIT 500', { now });
  return tokenCount + database.run('DELETE FROM sessions WHERE expires_at < @now LIMIT 100', { now });
}

export function findRefreshToken(
  database: Database,
  tokenHash: string,
): (RefreshToken & { isRevoked: number }) | undefined {
  return database.findRow(
    `SELECT token_hash AS tokenHash, session_id AS sessionId, expires_at AS expiresAt, is_revoked AS isRevoked
     FROM refresh_tokens WHERE token_hash = @tokenHash`,
    { tokenHash },
  );
}

export function insertRefreshToken(database: Database, token: RefreshToken): void {
  database.run(
    'INSERT INTO refresh_tokens (token_hash, session_id, expires_at) VALUES (@tokenHash, @sessionId, @expiresAt)',
    token,
  );
}

export function revokeOtherRefreshTokens(database: Database, token: RefreshToken): void {
  database.run(
    'UPDATE refresh_tokens SET is_revoked = 1 WHERE session_id = @sessionId AND is_revoked = 0 AND token_hash <> @tokenHash',
    token,
  );
}
