import { defineRoute, type Route } from '../../http/route.ts';
import * as schemas from './schemas.ts';
import { getDashboard, getOfficeComparison, listDashboardOffices } from './service.ts';

const tag = 'Dashboard';

export const dashboardRoutes: Route[] = [
  defineRoute({
    operationId: 'getDashboard',
    summary: "Get the figures of the caller's scope, or of one office in it",
    tag,
    method: 'get',
    path: '/dashboard',
    access: ['dashboard.view'],
    query: schemas.dashboardQuerySchema,
    response: schemas.dashboardSchema,
    handler: (context, { query }) => getDashboard(context, query),
  }),
  defineRoute({
    operationId: 'listDashboardOffices',
    summary: 'List the offices that a statewide official can choose',
    tag: 'Offices',
    method: 'get',
    path: '/dashboard/offices',
    access: ['dashboard.view'],
    response: schemas.officeListSchema,
    handler: listDashboardOffices,
  }),
  defineRoute({
    operationId: 'getOfficeComparison',
    summary: 'Get the figures of each office, for a statewide official',
    tag,
    method: 'get',
    path: '/dashboard/comparison',
    access: ['dashboard.view'],
    query: schemas.rangeQuerySchema,
    response: schemas.comparisonSchema,
    handler: (context, { query }) => getOfficeComparison(context, query),
  }),
];
