import type { Request } from 'express';
import type { ApiKeyContext, PublicContext, RequestContext, Services, SessionContext } from '../context.ts';
import { authenticateApiKey } from '../modules/api-keys/service.ts';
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
): PublicContext | SessionContext | ApiKeyContext | RequestContext {
  if (access === 'public') return { ...services, now, address: request.ip ?? '' };
  if (typeof access === 'object' && 'apiKeyOr' in access) {
    const key = request.get('X-Api-Key');
    if (key === undefined) return authorizeRequest(services, request, access.apiKeyOr, now);
    return { ...services, now, address: request.ip ?? '', apiKey: authenticateApiKey(services, key) };
  }

  const accessToken = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  const { session } = authenticateToken(services, accessToken);
  if (access === 'session') return { ...services, now, address: request.ip ?? '', session, user: session.user };

  const user = requireActiveUser(session);
  if (access !== 'user' && !access.some((permission) => hasPermission(user, permission))) {
    throw new ProblemError('FORBIDDEN', `This route needs one of these permissions: ${access.join(', ')}.`);
  }
  return { now, user, ...services };
}
