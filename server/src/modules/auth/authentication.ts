import type { Actor, Services, Session } from '../../context.ts';
import { SECOND_MS } from '../../domain/time.ts';
import { ProblemError } from '../../http/problems.ts';
import { findSession } from './session-queries.ts';

/** Reads the session, roles and `active` from the database, so that a revocation applies to the next request. */
export function authenticateToken(services: Services, accessToken: string): { session: Session; expiresAtMs: number } {
  const claims = services.accessTokens.verify(accessToken);
  const expiresAtMs = (claims?.exp ?? 0) * SECOND_MS;
  const session = claims && expiresAtMs > services.clock() ? findSession(services.database, claims.sid) : undefined;
  if (!session) throw new ProblemError('UNAUTHENTICATED', 'The access token is missing, invalid, expired or revoked.');
  return { session, expiresAtMs };
}

export function requireActiveUser(session: Session): Actor {
  if (session.mustChangePassword) {
    throw new ProblemError('PASSWORD_CHANGE_REQUIRED', 'Change the temporary password with POST /auth/password.');
  }
  if (!session.user) throw new ProblemError('FORBIDDEN', `Account ${session.login} has no profile.`);
  return session.user;
}
