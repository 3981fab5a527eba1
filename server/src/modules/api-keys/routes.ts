import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { apiKeyChangesSchema, apiKeySchema, createdApiKeySchema, newApiKeySchema } from './schemas.ts';
import { createApiKey, listApiKeys, updateApiKey } from './service.ts';

const tag = 'ApiKeys';

export const apiKeyRoutes: Route[] = [
  defineRoute({
    operationId: 'listApiKeys',
    summary: 'List the API keys of the pass issuing system',
    tag,
    method: 'get',
    path: '/admin/api-keys',
    access: ['admin.manage'],
    query: pageQuerySchema,
    response: createPageSchema(apiKeySchema),
    handler: (context, { query }) => listApiKeys(context, query),
  }),
  defineRoute({
    operationId: 'createApiKey',
    summary: 'Create an API key, which is returned once',
    tag,
    method: 'post',
    path: '/admin/api-keys',
    access: ['admin.manage'],
    body: newApiKeySchema,
    response: { created: createdApiKeySchema },
    handler: (context, { body }) => createApiKey(context, body),
  }),
  defineRoute({
    operationId: 'updateApiKey',
    summary: 'Rename or revoke an API key',
    tag,
    method: 'patch',
    path: '/admin/api-keys/{id}',
    access: ['admin.manage'],
    params: idParamsSchema,
    body: apiKeyChangesSchema,
    response: apiKeySchema,
    handler: (context, { params, body }) => updateApiKey(context, params.id, body),
  }),
];
