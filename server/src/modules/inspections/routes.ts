import { z } from 'zod';
import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { officialSchema } from '../users/schemas.ts';
import { getInspectionSchedule, listInspections, listInspectionSites, listInspectors } from './list-service.ts';
import * as schemas from './schemas.ts';
import { cancelInspection, createInspection, getInspection, recordFindings } from './service.ts';

const tag = 'Inspections';

export const inspectionRoutes: Route[] = [
  defineRoute({
    operationId: 'createInspection',
    summary: 'Schedule an inspection',
    tag,
    method: 'post',
    path: '/inspections',
    access: ['inspections.manage'],
    body: schemas.newInspectionSchema,
    response: { created: schemas.inspectionSchema },
    handler: (context, { body }) => createInspection(context, body),
  }),
  defineRoute({
    operationId: 'listInspections',
    summary: "List the inspections in the caller's scope. Scheduled and Overdue are listed earliest first",
    tag,
    method: 'get',
    path: '/inspections',
    access: ['inspections.manage'],
    query: schemas.inspectionQuerySchema,
    response: createPageSchema(schemas.inspectionSummarySchema),
    handler: (context, { query }) => listInspections(context, query),
  }),
  defineRoute({
    operationId: 'getInspectionSchedule',
    summary: "Get the caller's own Scheduled inspections in full, for use offline",
    tag,
    method: 'get',
    path: '/inspections/schedule',
    access: ['inspections.manage'],
    response: z.object({ items: z.array(schemas.inspectionSchema) }),
    handler: (context) => getInspectionSchedule(context),
  }),
  defineRoute({
    operationId: 'listInspectors',
    summary: 'Search the officials who can be the inspector',
    tag,
    method: 'get',
    path: '/inspections/inspectors',
    access: ['inspections.manage'],
    query: schemas.inspectorQuerySchema,
    response: z.object({ items: z.array(officialSchema) }),
    handler: (context, { query }) => listInspectors(context, query.search),
  }),
  defineRoute({
    operationId: 'listInspectionSites',
    summary: "List the sites that the caller's office has inspected or scheduled",
    tag,
    method: 'get',
    path: '/inspections/sites',
    access: ['inspections.manage'],
    response: z.object({ items: z.array(schemas.inspectionSiteSchema) }),
    handler: (context) => listInspectionSites(context),
  }),
  defineRoute({
    operationId: 'getInspection',
    summary: 'Get an inspection with its findings and the earlier scores of its site',
    tag,
    method: 'get',
    path: '/inspections/{id}',
    access: ['inspections.manage'],
    params: idParamsSchema,
    response: schemas.inspectionSchema,
    handler: (context, { params }) => getInspection(context, params.id),
  }),
  defineRoute({
    operationId: 'recordFindings',
    summary: 'Record the findings and complete the inspection. Replayable by clientId',
    tag,
    method: 'post',
    path: '/inspections/{id}/findings',
    access: ['inspections.manage'],
    params: idParamsSchema,
    body: schemas.findingsSchema,
    response: schemas.inspectionSchema,
    handler: (context, { params, body }) => recordFindings(context, params.id, body),
  }),
  defineRoute({
    operationId: 'cancelInspection',
    summary: 'Cancel a Scheduled inspection',
    tag,
    method: 'post',
    path: '/inspections/{id}/cancel',
    access: ['inspections.manage'],
    params: idParamsSchema,
    response: schemas.inspectionSchema,
    handler: (context, { params }) => cancelInspection(context, params.id),
  }),
];
