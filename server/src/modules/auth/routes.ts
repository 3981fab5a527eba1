import { emptySchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { changePassword, signIn } from './account-service.ts';
import { credentialsSchema, passwordChangeSchema, refreshRequestSchema, tokensSchema } from './schemas.ts';
import { refreshSession, signOut } from './session-service.ts';

const tag = 'Auth';

export const authRoutes: Route[] = [
  defineRoute({
    operationId: 'signIn',
    summary: 'Sign in with an employee code',
    tag,
    method: 'post',
    path: '/auth/login',
    access: 'public',
    body: credentialsSchema,
    response: tokensSchema,
    handler: (context, { body }) => signIn(context, body),
  }),
  defineRoute({
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for new tokens',
    tag,
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    body: refreshRequestSchema,
    response: tokensSchema,
    handler: (context, { body }) => refreshSession(context, body.refreshToken),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'Revoke the tokens of this session',
    tag,
    method: 'post',
    path: '/auth/logout',
    access: 'session',
    response: emptySchema,
    handler: signOut,
  }),
  defineRoute({
    operationId: 'changePassword',
    summary: 'Change the password and revoke all earlier tokens',
    tag,
    method: 'post',
    path: '/auth/password',
    access: 'session',
    body: passwordChangeSchema,
    response: tokensSchema,
    handler: (context, { body }) => changePassword(context, body),
  }),
];
