import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { newCheckpostSchema, checkpostChangesSchema, checkpostQuerySchema, checkpostSchema } from './schemas.ts';
import { createCheckpost, getCheckpost, listCheckposts, updateCheckpost } from './service.ts';

const tag = 'Checkposts';

export const checkpostRoutes: Route[] = [
  defineRoute({
    operationId: 'listCheckposts',
    summary: 'List checkposts by name',
    tag,
    method: 'get',
    path: '/admin/checkposts',
    access: ['admin.manage'],
    query: checkpostQuerySchema,
    response: createPageSchema(checkpostSchema),
    handler: (context, { query }) => listCheckposts(context, query),
  }),
  defineRoute({
    operationId: 'createCheckpost',
    summary: 'Create a checkpost',
    tag,
    method: 'post',
    path: '/admin/checkposts',
    access: ['admin.manage'],
    body: newCheckpostSchema,
    response: { created: checkpostSchema },
    handler: (context, { body }) => createCheckpost(context, body),
  }),
  defineRoute({
    operationId: 'getCheckpost',
    summary: 'Get a checkpost',
    tag,
    method: 'get',
    path: '/admin/checkposts/{id}',
    access: ['admin.manage'],
    params: idParamsSchema,
    response: checkpostSchema,
    handler: (context, { params }) => getCheckpost(context, params.id),
  }),
  defineRoute({
    operationId: 'updateCheckpost',
    summary: 'Edit or deactivate a checkpost',
    tag,
    method: 'patch',
    path: '/admin/checkposts/{id}',
    access: ['admin.manage'],
    params: idParamsSchema,
    body: checkpostChangesSchema,
    response: checkpostSchema,
    handler: (context, { params, body }) => updateCheckpost(context, params.id, body),
  }),
];
