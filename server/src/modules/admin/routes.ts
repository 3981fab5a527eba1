import { defineRoute, type Route } from '../../http/route.ts';
import { adminOverviewSchema } from './schemas.ts';
import { getAdminOverview } from './service.ts';

export const adminRoutes: Route[] = [
  defineRoute({
    operationId: 'getAdminOverview',
    summary: 'Count the master data and list the setup steps',
    tag: 'Admin',
    method: 'get',
    path: '/admin/overview',
    access: ['admin.manage'],
    response: adminOverviewSchema,
    handler: getAdminOverview,
  }),
];
