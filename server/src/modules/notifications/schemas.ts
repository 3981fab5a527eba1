import { z } from 'zod';
import { flagSchema, idSchema, pageQuerySchema } from '../../http/fields.ts';
import { MODULE_BY_NOTIFICATION_TYPE, NOTIFICATION_MODULES, type NotificationType } from './types.ts';

const moduleSchema = z.enum(NOTIFICATION_MODULES).meta({ id: 'NotificationModule' });

export const notificationSchema = z
  .object({
    id: z.string(),
    module: moduleSchema,
    type: z.enum(Object.keys(MODULE_BY_NOTIFICATION_TYPE) as NotificationType[]).meta({ id: 'NotificationType' }),
    recordId: z.string(),
    parameters: z.record(z.string(), z.union([z.string(), z.number()])),
    createdAt: z.string(),
    readAt: z.string().nullable(),
  })
  .meta({ id: 'Notification' });

export const notificationQuerySchema = pageQuerySchema.extend({
  module: moduleSchema.optional(),
  isUnread: flagSchema.optional(),
});

export const unreadCountsSchema = z
  .object({
    total: z.int(),
    byModule: z.record(z.string(), z.int()).meta({ description: 'A module with no unread notification is absent.' }),
  })
  .meta({ id: 'UnreadCounts' });

export const readRequestSchema = z.object({
  recordId: idSchema.optional().meta({ description: 'Without it, every notification is marked.' }),
});

export type Notification = z.output<typeof notificationSchema>;
export type NotificationQuery = z.output<typeof notificationQuerySchema>;
export type UnreadCounts = z.output<typeof unreadCountsSchema>;
