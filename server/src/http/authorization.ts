import type { Request } from 'express';
import type { PublicContext, Services, SessionContext } from '../context.ts';
import { authenticateToken, requireActiveUser } from '../modules/auth/authentication.ts';
import { hasPermission } from '../modules/auth/permissions.ts';
import { ProblemError } from './problems.ts';
import type { Access } from './route.ts';

/** Checks the caller against a route's `access` and returns the context for its handler. */
export function authorizeRequest(
  services: Services,
  request: Request,
  access: Access,
  now: string,
): PublicContext | SessionContext {
  if (access === 'public') return { ...services, now, address: request.ip ?? '' };

  const accessToken = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  const { session } = authenticateToken(services, accessToken);
  if (access === 'session') return { ...services, now, address: request.ip ?? '', session, user: session.user };

  const user = requireActiveUser(session);
  if (access !== 'user' && !access.some((permission) => hasPermission(user, permission))) {
    throw new ProblemError('FORBIDDEN', `This route needs one of these permissions: ${access.join(', ')}.`);
  }
  return { ...services, now, address: request.ip ?? '', user };
}
