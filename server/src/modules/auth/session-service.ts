import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { OperationContext, SessionContext } from '../../context.ts';
import { addDuration, DAY_MS, SECOND_MS } from '../../domain/time.ts';
import { ProblemError } from '../../http/problems.ts';
import type { Tokens } from './schemas.ts';
import * as queries from './session-queries.ts';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const REFRESH_TOKEN_LIFETIME_MS = 30 * DAY_MS;

function hashRefreshToken(refreshToken: string): string {
  return hash('sha256', refreshToken, 'base64url');
}

function closeRevokedSockets({ database, live }: OperationContext, userId: string | null | undefined): void {
  if (userId) database.runAfterCommit(() => live.revalidateUser(userId));
}

/** Starts a session, or continues `sessionId`. Call inside a transaction. */
export function issueTokens(context: OperationContext, accountId: string, sessionId: string = randomUUID()): Tokens {
  const refreshToken = randomBytes(32).toString('base64url');
  const expiresAt = addDuration(context.now, REFRESH_TOKEN_LIFETIME_MS);
  queries.upsertSession(context.database, { id: sessionId, accountId, expiresAt });
  queries.insertRefreshToken(context.database, { tokenHash: hashRefreshToken(refreshToken), sessionId, expiresAt });

  const iat = Math.floor(Date.parse(context.now) / SECOND_MS);
  const roles = queries.listAccountRoles(context.database, accountId);
  const accessToken = context.accessTokens.sign({
    sub: accountId,
    sid: sessionId,
    roles,
    iat,
    exp: iat + ACCESS_TOKEN_LIFETIME_SECONDS,
  });
  return { accessToken, refreshToken };
}

export function refreshSession(context: OperationContext, refreshToken: string): Tokens {
  const { database } = context;
  const tokens = database.runInTransaction(() => {
    const storedToken = queries.findRefreshToken(database, hashRefreshToken(refreshToken));
    if (!storedToken || storedToken.expiresAt <= context.now) return undefined;
    const session = queries.findSession(database, storedToken.sessionId);
    if (!session || storedToken.isRevoked) {
      // A revoked token in use means that two parties hold this family. Returning commits the revocation.
      queries.deleteSession(database, storedToken.sessionId);
      closeRevokedSockets(context, session?.user?.id);
      return undefined;
    }
    // The presented token stays valid until its successor is used, so a lost response signs nobody out.
    queries.revokeOtherRefreshTokens(database, storedToken);
    return issueTokens(context, session.accountId, session.id);
  });
  if (!tokens) throw new ProblemError('UNAUTHENTICATED', 'refreshToken is unknown, expired or revoked.');
  return tokens;
}

export function signOut(context: SessionContext): Record<string, never> {
  queries.deleteSession(context.database, context.session.id);
  closeRevokedSockets(context, context.user?.id);
  return {};
}

export function revokeAccountSessions(context: OperationContext, accountId: string, userId: string | null): void {
  queries.deleteAccountSessions(context.database, accountId);
  closeRevokedSockets(context, userId);
}

export function removeExpiredSessions(context: OperationContext): boolean {
  return queries.deleteExpiredCredentials(context.database, context.now) > 0;
}
