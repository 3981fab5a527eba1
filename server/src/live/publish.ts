import type { OperationContext } from '../context.ts';
import type { LiveEvent } from './events.ts';

/** Sends `event` to the users' sockets after the current transaction commits. */
export function publishEvent({ database, live }: OperationContext, event: LiveEvent, userIds: (string | null)[]): void {
  database.runAfterCommit(() => live.sendEvent(event, new Set(userIds.filter((userId) => userId !== null))));
}
