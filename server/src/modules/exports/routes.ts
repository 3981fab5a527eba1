import { defineRoute, type Route } from '../../http/route.ts';
import { XLSX_CONTENT_TYPE } from '../../spreadsheets/xlsx-writer.ts';
import { dashboardQuerySchema } from '../dashboard/schemas.ts';
import { exportParamsSchema } from './schemas.ts';
import { createExport } from './service.ts';

export const exportRoutes: Route[] = [
  defineRoute({
    operationId: 'getExport',
    summary: "Export the records of a date range in the caller's scope, newest first",
    tag: 'Exports',
    method: 'get',
    path: '/exports/{kind}',
    access: ['dashboard.view'],
    params: exportParamsSchema,
    query: dashboardQuerySchema,
    response: { contentType: XLSX_CONTENT_TYPE },
    handler: (context, { params, query }) => createExport(context, params.kind, query),
  }),
];
