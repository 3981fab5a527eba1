import { toSinglePage } from '../../database/paging.ts';
import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { leaveTypeChangesSchema, leaveTypeSchema, newLeaveTypeSchema } from './schemas.ts';
import { createLeaveType, getLeaveType, listActiveLeaveTypes, listAllLeaveTypes, updateLeaveType } from './service.ts';

const tag = 'Leave';

export const leaveTypeRoutes: Route[] = [
  defineRoute({
    operationId: 'listLeaveTypes',
    summary: 'List the leave types that can be applied for',
    tag,
    method: 'get',
    path: '/leave-types',
    access: ['leave.request', 'leave.approve'],
    response: createPageSchema(leaveTypeSchema),
    handler: (context) => toSinglePage(listActiveLeaveTypes(context)),
  }),
  defineRoute({
    operationId: 'listAllLeaveTypes',
    summary: 'List active and inactive leave types',
    tag,
    method: 'get',
    path: '/admin/leave-types',
    access: ['admin.manage'],
    response: createPageSchema(leaveTypeSchema),
    handler: (context) => toSinglePage(listAllLeaveTypes(context)),
  }),
  defineRoute({
    operationId: 'createLeaveType',
    summary: 'Create a leave type',
    tag,
    method: 'post',
    path: '/admin/leave-types',
    access: ['admin.manage'],
    body: newLeaveTypeSchema,
    response: { created: leaveTypeSchema },
    handler: (context, { body }) => createLeaveType(context, body),
  }),
  defineRoute({
    operationId: 'getLeaveType',
    summary: 'Get a leave type',
    tag,
    method: 'get',
    path: '/admin/leave-types/{id}',
    access: ['admin.manage'],
    params: idParamsSchema,
    response: leaveTypeSchema,
    handler: (context, { params }) => getLeaveType(context, params.id),
  }),
  defineRoute({
    operationId: 'updateLeaveType',
    summary: 'Edit or deactivate a leave type. A new quota applies from the current year on',
    tag,
    method: 'patch',
    path: '/admin/leave-types/{id}',
    access: ['admin.manage'],
    params: idParamsSchema,
    body: leaveTypeChangesSchema,
    response: leaveTypeSchema,
    handler: (context, { params, body }) => updateLeaveType(context, params.id, body),
  }),
];
