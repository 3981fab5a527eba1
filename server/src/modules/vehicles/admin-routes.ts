import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { createVehicle, getAdminVehicle, listAdminVehicles, updateVehicle } from './admin-service.ts';
import * as schemas from './schemas.ts';

const tag = 'Vehicles';

export const adminVehicleRoutes: Route[] = [
  defineRoute({
    operationId: 'listAdminVehicles',
    summary: 'List vehicles by registration',
    tag,
    method: 'get',
    path: '/admin/vehicles',
    access: ['admin.manage'],
    query: schemas.adminVehicleQuerySchema,
    response: createPageSchema(schemas.adminVehicleSchema),
    handler: (context, { query }) => listAdminVehicles(context, query),
  }),
  defineRoute({
    operationId: 'createVehicle',
    summary: 'Create a vehicle',
    tag,
    method: 'post',
    path: '/admin/vehicles',
    access: ['admin.manage'],
    body: schemas.newVehicleSchema,
    response: { created: schemas.adminVehicleSchema },
    handler: (context, { body }) => createVehicle(context, body),
  }),
  defineRoute({
    operationId: 'getAdminVehicle',
    summary: 'Get a vehicle for editing',
    tag,
    method: 'get',
    path: '/admin/vehicles/{id}',
    access: ['admin.manage'],
    params: idParamsSchema,
    response: schemas.adminVehicleSchema,
    handler: (context, { params }) => getAdminVehicle(context, params.id),
  }),
  defineRoute({
    operationId: 'updateVehicle',
    summary: 'Edit a vehicle, or deactivate it and unassign its driver',
    tag,
    method: 'patch',
    path: '/admin/vehicles/{id}',
    access: ['admin.manage'],
    params: idParamsSchema,
    body: schemas.vehicleChangesSchema,
    response: schemas.adminVehicleSchema,
    handler: (context, { params, body }) => updateVehicle(context, params.id, body),
  }),
];
