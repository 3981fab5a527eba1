import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { hasOpenWork } from './handover-service.ts';
import { getProfile } from './profile-service.ts';
import {
  createdUserSchema,
  newUserSchema,
  openWorkSchema,
  profileSchema,
  temporaryPasswordSchema,
  userChangesSchema,
  userQuerySchema,
  userSchema,
} from './schemas.ts';
import { createUser, getUser, listUsers, resetUserPassword, updateUser } from './service.ts';

const tag = 'Users';

export const userRoutes: Route[] = [
  defineRoute({
    operationId: 'getProfile',
    summary: "Get the caller's profile and permissions",
    tag,
    method: 'get',
    path: '/me',
    access: 'session',
    response: profileSchema,
    handler: getProfile,
  }),
  defineRoute({
    operationId: 'listUsers',
    summary: 'List users by name',
    tag,
    method: 'get',
    path: '/admin/users',
    access: ['admin.manage'],
    query: userQuerySchema,
    response: createPageSchema(userSchema),
    handler: (context, { query }) => listUsers(context, query),
  }),
  defineRoute({
    operationId: 'createUser',
    summary: 'Create a user with a temporary password',
    tag,
    method: 'post',
    path: '/admin/users',
    access: ['admin.manage'],
    body: newUserSchema,
    response: { created: createdUserSchema },
    handler: (context, { body }) => createUser(context, body),
  }),
  defineRoute({
    operationId: 'getUser',
    summary: 'Get a user',
    tag,
    method: 'get',
    path: '/admin/users/{id}',
    access: ['admin.manage'],
    params: idParamsSchema,
    response: userSchema,
    handler: (context, { params }) => getUser(context, params.id),
  }),
  defineRoute({
    operationId: 'updateUser',
    summary: 'Edit, transfer or deactivate a user',
    tag,
    method: 'patch',
    path: '/admin/users/{id}',
    access: ['admin.manage'],
    params: idParamsSchema,
    body: userChangesSchema,
    response: userSchema,
    handler: (context, { params, body }) => updateUser(context, params.id, body),
  }),
  defineRoute({
    operationId: 'getOpenWork',
    summary: 'Tell whether a user has work for a successor to take over',
    tag,
    method: 'get',
    path: '/admin/users/{id}/open-work',
    access: ['admin.manage'],
    params: idParamsSchema,
    response: openWorkSchema,
    handler: (context, { params }) => ({ hasOpenWork: hasOpenWork(context, getUser(context, params.id).id) }),
  }),
  defineRoute({
    operationId: 'resetUserPassword',
    summary: "Issue a temporary password and revoke the user's tokens",
    tag,
    method: 'post',
    path: '/admin/users/{id}/password-reset',
    access: ['admin.manage'],
    params: idParamsSchema,
    response: temporaryPasswordSchema,
    handler: (context, { params }) => resetUserPassword(context, params.id),
  }),
];
