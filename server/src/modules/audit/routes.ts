import { createPageSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { listAuditEvents } from './list-service.ts';
import { auditEventSchema, auditQuerySchema } from './schemas.ts';

export const auditRoutes: Route[] = [
  defineRoute({
    operationId: 'listAuditEvents',
    summary: 'List the audit log, newest first',
    tag: 'Audit',
    method: 'get',
    path: '/admin/audit-events',
    access: ['admin.manage'],
    query: auditQuerySchema,
    response: createPageSchema(auditEventSchema),
    handler: (context, { query }) => listAuditEvents(context, query),
  }),
];
