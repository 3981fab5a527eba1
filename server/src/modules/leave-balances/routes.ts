import { toSinglePage } from '../../database/paging.ts';
import { createPageSchema, yearQuerySchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { balanceSettingSchema, leaveBalanceSchema, userBalanceQuerySchema } from './schemas.ts';
import { listBalances, setBalance } from './service.ts';

const tag = 'Leave';

export const leaveBalanceRoutes: Route[] = [
  defineRoute({
    operationId: 'listLeaveBalances',
    summary: "List the caller's balances for a year",
    tag,
    method: 'get',
    path: '/leave-balances',
    access: ['leave.request'],
    query: yearQuerySchema,
    response: createPageSchema(leaveBalanceSchema),
    handler: (context, { query }) => toSinglePage(listBalances(context, context.user.id, query.year)),
  }),
  defineRoute({
    operationId: 'listUserLeaveBalances',
    summary: "List a user's balances for a year",
    tag,
    method: 'get',
    path: '/admin/leave-balances',
    access: ['admin.manage'],
    query: userBalanceQuerySchema,
    response: createPageSchema(leaveBalanceSchema),
    handler: (context, { query }) => toSinglePage(listBalances(context, query.userId, query.year)),
  }),
  defineRoute({
    operationId: 'setLeaveBalance',
    summary: "Set a user's quota and opening used days for one type and year",
    tag,
    method: 'put',
    path: '/admin/leave-balances',
    access: ['admin.manage'],
    body: balanceSettingSchema,
    response: leaveBalanceSchema,
    handler: (context, { body }) => setBalance(context, body),
  }),
];
