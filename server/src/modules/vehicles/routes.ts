import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import * as schemas from './schemas.ts';
import {
  changeDutyStatus,
  getFleetBoard,
  getVehicle,
  listVehicles,
  recordPosition,
  releaseVehicle,
} from './service.ts';

const tag = 'Fleet';

export const vehicleRoutes: Route[] = [
  defineRoute({
    operationId: 'listVehicles',
    summary: "List the active vehicles in the caller's scope, broken-down ones first",
    tag,
    method: 'get',
    path: '/vehicles',
    access: ['vehicle.drive', 'fleet.manage'],
    query: schemas.vehicleQuerySchema,
    response: createPageSchema(schemas.vehicleSchema),
    handler: (context, { query }) => listVehicles(context, query),
  }),
  defineRoute({
    operationId: 'getFleetBoard',
    summary: 'Get the vehicle counts and the landmarks of the fleet board',
    tag,
    method: 'get',
    path: '/fleet-board',
    access: ['fleet.manage'],
    response: schemas.fleetBoardSchema,
    handler: (context) => getFleetBoard(context),
  }),
  defineRoute({
    operationId: 'getVehicle',
    summary: 'Get a vehicle',
    tag,
    method: 'get',
    path: '/vehicles/{id}',
    access: ['vehicle.drive', 'fleet.manage'],
    params: idParamsSchema,
    response: schemas.vehicleSchema,
    handler: (context, { params }) => getVehicle(context, params.id),
  }),
  defineRoute({
    operationId: 'changeVehicleStatus',
    summary: "Switch the caller's vehicle between Available and OnDuty",
    tag,
    method: 'post',
    path: '/vehicles/{id}/status',
    access: ['vehicle.drive'],
    params: idParamsSchema,
    body: schemas.dutyChangeSchema,
    response: schemas.vehicleSchema,
    handler: (context, { params, body }) => changeDutyStatus(context, params.id, body),
  }),
  defineRoute({
    operationId: 'recordVehiclePosition',
    summary: "Record the position of the caller's vehicle",
    tag,
    method: 'post',
    path: '/vehicles/{id}/position',
    access: ['vehicle.drive'],
    params: idParamsSchema,
    body: schemas.positionSchema,
    response: schemas.vehicleSchema,
    handler: (context, { params, body }) => recordPosition(context, params.id, body),
  }),
  defineRoute({
    operationId: 'releaseVehicle',
    summary: 'Make a vehicle that is under repair available',
    tag,
    method: 'post',
    path: '/vehicles/{id}/release',
    access: ['fleet.manage'],
    params: idParamsSchema,
    response: schemas.vehicleSchema,
    handler: (context, { params }) => releaseVehicle(context, params.id),
  }),
];
