import { toSinglePage } from '../../database/paging.ts';
import { createPageSchema, idParamsSchema, yearQuerySchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { holidayChangesSchema, holidaySchema, newHolidaySchema } from './schemas.ts';
import { createHoliday, getHoliday, listAllHolidays, listHolidays, updateHoliday } from './service.ts';

const tag = 'Leave';

export const holidayRoutes: Route[] = [
  defineRoute({
    operationId: 'listHolidays',
    summary: "List a year's state-wide holidays and those of the caller's office",
    tag,
    method: 'get',
    path: '/holidays',
    access: ['leave.request', 'leave.approve'],
    query: yearQuerySchema,
    response: createPageSchema(holidaySchema),
    handler: (context, { query }) => toSinglePage(listHolidays(context, query.year)),
  }),
  defineRoute({
    operationId: 'listAllHolidays',
    summary: "List a year's holidays of every office, withdrawn ones included",
    tag,
    method: 'get',
    path: '/admin/holidays',
    access: ['admin.manage'],
    query: yearQuerySchema,
    response: createPageSchema(holidaySchema),
    handler: (context, { query }) => toSinglePage(listAllHolidays(context, query.year)),
  }),
  defineRoute({
    operationId: 'createHoliday',
    summary: 'Add a holiday and recount the requests that cover it',
    tag,
    method: 'post',
    path: '/admin/holidays',
    access: ['admin.manage'],
    body: newHolidaySchema,
    response: { created: holidaySchema },
    handler: (context, { body }) => createHoliday(context, body),
  }),
  defineRoute({
    operationId: 'getHoliday',
    summary: 'Get a holiday',
    tag,
    method: 'get',
    path: '/admin/holidays/{id}',
    access: ['admin.manage'],
    params: idParamsSchema,
    response: holidaySchema,
    handler: (context, { params }) => getHoliday(context, params.id),
  }),
  defineRoute({
    operationId: 'updateHoliday',
    summary: 'Correct a holiday, or withdraw it with `active: false`',
    tag,
    method: 'patch',
    path: '/admin/holidays/{id}',
    access: ['admin.manage'],
    params: idParamsSchema,
    body: holidayChangesSchema,
    response: holidaySchema,
    handler: (context, { params, body }) => updateHoliday(context, params.id, body),
  }),
];
