import type { LiveEvent } from './events.ts';

export interface LiveConnection {
  send(message: string): void;
  /** Closes the connection if its token is no longer valid, and returns whether it is still open. */
  revalidate(): boolean;
}

/** The open sockets of each user. */
export class LiveHub {
  private readonly connectionsByUserId = new Map<string, Set<LiveConnection>>();

  addConnection(userId: string, connection: LiveConnection): void {
    const connections = this.connectionsByUserId.get(userId) ?? new Set();
    this.connectionsByUserId.set(userId, connections.add(connection));
  }

  removeConnection(userId: string, connection: LiveConnection): void {
    const connections = this.connectionsByUserId.get(userId);
    connections?.delete(connection);
    if (connections?.size === 0) this.connectionsByUserId.delete(userId);
  }

  sendEvent(event: LiveEvent, userIds: Iterable<string>): void {
    const message = JSON.stringify(event);
    for (const userId of userIds) {
      // Another process, such as the command line, may have revoked the session since the last check.
      for (const connection of this.connectionsByUserId.get(userId) ?? []) {
        if (connection.revalidate()) connection.send(message);
      }
    }
  }

  revalidateUser(userId: string): void {
    for (const connection of this.connectionsByUserId.get(userId) ?? []) connection.revalidate();
  }
}
