import { defineRoute, type Route } from '../../http/route.ts';
import { homeSummarySchema } from './schemas.ts';
import { getHomeSummary } from './service.ts';

export const homeRoutes: Route[] = [
  defineRoute({
    operationId: 'getHomeSummary',
    summary: 'Get the figures of every Home tile',
    tag: 'Home',
    method: 'get',
    path: '/home',
    access: 'user',
    response: homeSummarySchema,
    handler: getHomeSummary,
  }),
];
