import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { locationQuerySchema } from './location-schemas.ts';
import { newOfficeSchema, officeChangesSchema, officeSchema } from './schemas.ts';
import { createOffice, getOffice, listOffices, updateOffice } from './service.ts';

const tag = 'Offices';

export const officeRoutes: Route[] = [
  defineRoute({
    operationId: 'listOffices',
    summary: 'List offices by name',
    tag,
    method: 'get',
    path: '/admin/offices',
    access: ['admin.manage'],
    query: locationQuerySchema,
    response: createPageSchema(officeSchema),
    handler: (context, { query }) => listOffices(context, query),
  }),
  defineRoute({
    operationId: 'createOffice',
    summary: 'Create an office',
    tag,
    method: 'post',
    path: '/admin/offices',
    access: ['admin.manage'],
    body: newOfficeSchema,
    response: { created: officeSchema },
    handler: (context, { body }) => createOffice(context, body),
  }),
  defineRoute({
    operationId: 'getOffice',
    summary: 'Get an office',
    tag,
    method: 'get',
    path: '/admin/offices/{id}',
    access: ['admin.manage'],
    params: idParamsSchema,
    response: officeSchema,
    handler: (context, { params }) => getOffice(context, params.id),
  }),
  defineRoute({
    operationId: 'updateOffice',
    summary: 'Edit or deactivate an office',
    tag,
    method: 'patch',
    path: '/admin/offices/{id}',
    access: ['admin.manage'],
    params: idParamsSchema,
    body: officeChangesSchema,
    response: officeSchema,
    handler: (context, { params, body }) => updateOffice(context, params.id, body),
  }),
];
