import { randomUUID } from 'node:crypto';
import type { OperationContext, RequestContext } from '../../context.ts';
import type { Page } from '../../database/paging.ts';
import { publishEvent } from '../../live/publish.ts';
import { countUnreadByModule, insertNotification, selectNotificationPage, updateReadTime } from './queries.ts';
import type { Notification, NotificationQuery, UnreadCounts } from './schemas.ts';
import { MODULE_BY_NOTIFICATION_TYPE, type NotificationType } from './types.ts';

const EXCERPT_LENGTH = 120;

interface NotificationRequest {
  type: NotificationType;
  recordId: string;
  /** The complainant, requester, driver or operator. Their notification survives a change of their scope. */
  ownerId: string;
  /** May hold nulls, duplicates and the acting user, which are all skipped. */
  recipientIds: (string | null)[];
  parameters: Notification['parameters'];
}

/** Call inside the transaction of the change that it reports. */
export function notifyUsers(
  context: OperationContext,
  { ownerId, recipientIds, ...content }: NotificationRequest,
): void {
  const module = MODULE_BY_NOTIFICATION_TYPE[content.type];
  for (const userId of new Set(recipientIds)) {
    if (userId === null || userId === context.user?.id) continue;
    const id = randomUUID();
    insertNotification(context.database, {
      ...content,
      id,
      module,
      userId,
      isOwnRecord: userId === ownerId,
      createdAt: context.now,
    });
    publishEvent(context, { type: 'notification.created', id, status: 'Unread' }, [userId]);
  }
}

/** Shortens user text for a notification parameter. */
export function toExcerpt(text: string): string {
  const characters = [...text];
  return characters.length > EXCERPT_LENGTH ? `${characters.slice(0, EXCERPT_LENGTH).join('')}…` : text;
}

export function listNotifications(context: RequestContext, query: NotificationQuery): Page<Notification> {
  return selectNotificationPage(context.database, context.user.id, query);
}

export function getUnreadCounts(context: RequestContext): UnreadCounts {
  const rows = countUnreadByModule(context.database, context.user.id);
  return {
    total: rows.reduce((total, row) => total + row.count, 0),
    byModule: Object.fromEntries(rows.map((row) => [row.module, row.count])),
  };
}

export function markNotificationsRead(context: RequestContext, recordId: string | undefined): UnreadCounts {
  updateReadTime(context.database, { userId: context.user.id, recordId, readAt: context.now });
  return getUnreadCounts(context);
}
