import { createPageSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { notificationQuerySchema, notificationSchema, readRequestSchema, unreadCountsSchema } from './schemas.ts';
import { getUnreadCounts, listNotifications, markNotificationsRead } from './service.ts';

const tag = 'Notifications';

export const notificationRoutes: Route[] = [
  defineRoute({
    operationId: 'listNotifications',
    summary: "List the caller's notifications",
    tag,
    method: 'get',
    path: '/notifications',
    access: 'user',
    query: notificationQuerySchema,
    response: createPageSchema(notificationSchema),
    handler: (context, { query }) => listNotifications(context, query),
  }),
  defineRoute({
    operationId: 'getUnreadCounts',
    summary: 'Count unread notifications per module',
    tag,
    method: 'get',
    path: '/notifications/unread-counts',
    access: 'user',
    response: unreadCountsSchema,
    handler: getUnreadCounts,
  }),
  defineRoute({
    operationId: 'markNotificationsRead',
    summary: 'Mark the notifications of one record, or all, as read',
    tag,
    method: 'post',
    path: '/notifications/read',
    access: 'user',
    body: readRequestSchema,
    response: unreadCountsSchema,
    handler: (context, { body }) => markNotificationsRead(context, body.recordId),
  }),
];
