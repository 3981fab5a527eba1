import type { Database } from '../../database/database.ts';
import { mapPage, toPage, toPageParameters, type Page } from '../../database/paging.ts';
import { joinConditions } from '../../database/sql.ts';
import type { Notification, NotificationQuery } from './schemas.ts';

type NotificationRow = Omit<Notification, 'parameters'> & { parameters: string; sequence: number };

export function insertNotification(
  database: Database,
  notification: Omit<Notification, 'readAt'> & { userId: string; isOwnRecord: boolean },
): void {
  database.run(
    `INSERT INTO notifications (id, user_id, module, type, record_id, parameters, is_own_record, created_at)
     VALUES (@id, @userId, @module, @type, @recordId, @parameters, @isOwnRecord, @createdAt)`,
    { ...notification, parameters: JSON.stringify(notification.parameters) },
  );
}

export function selectNotificationPage(
  database: Database,
  userId: string,
  query: NotificationQuery,
): Page<Notification> {
  const conditions = joinConditions([
    'user_id = @userId',
    query.module && 'module = @module',
    query.isUnread && 'read_at IS NULL',
    query.cursor && '(created_at, sequence) < (@cursorValue, @cursorSequence)',
  ]);
  const rows = database.listRows<NotificationRow>(
    `SELECT sequence, id, module, type, record_id AS recordId, parameters, created_at AS createdAt, read_at AS readAt
     FROM notifications WHERE ${conditions} ORDER BY created_at DESC, sequence DESC LIMIT +@rowLimit`,
    { ...query, ...toPageParameters(query), userId },
  );
  return mapPage(
    toPage(rows, query, (row) => row.createdAt),
    (row) => ({ ...row, parameters: JSON.parse(row.parameters) }),
  );
}

export function countUnreadByModule(database: Database, userId: string): { module: string; count: number }[] {
  return database.listRows(
    `SELECT module, count(*) AS count FROM notifications INDEXED BY notifications_unread
     WHERE user_id = @userId AND read_at IS NULL GROUP BY module`,
    { userId },
  );
}

export function updateReadTime(
  database: Database,
  change: { userId: string; recordId?: string; readAt: string },
): void {
  database.run(
    `UPDATE notifications INDEXED BY notifications_unread SET read_at = @readAt
     WHERE user_id = @userId AND read_at IS NULL AND (@recordId IS NULL OR record_id = @recordId)`,
    change,
  );
}

/** Deletes what the user received as an official, because it quotes records that may now be out of scope. */
export function deleteScopeNotifications(database: Database, userId: string): void {
  database.run('DELETE FROM notifications WHERE user_id = @userId AND is_own_record = 0', { userId });
}
