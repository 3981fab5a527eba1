import { hash } from 'node:crypto';
import type { RequestContext } from '../../context.ts';
import { ProblemError } from '../../http/problems.ts';
import { findClientRequest, insertClientRequest, isRecordIdTaken } from './queries.ts';

export interface Creation<Entity> {
  isReplay: boolean;
  record: Entity;
}

interface ReplayableWrite<Input, Entity> {
  /** Part of the stored hash, so it must stay the same across releases. */
  operation: string;
  /** Everything that identifies the request, path parameters included. */
  input: Input;
  /** Checks the business rules and writes. A replay skips it. */
  write(): void;
  load(): Entity;
}

/** Keys are sorted so that the hash does not depend on the order of fields in a schema. */
function hashRequest(operation: string, input: object): string {
  const entries = Object.entries(input).filter(([, value]) => value !== undefined);
  entries.sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1));
  return hash('sha256', JSON.stringify([operation, entries]), 'base64url');
}

export function createClientIdConflict(clientId: string): ProblemError {
  return new ProblemError('CLIENT_ID_CONFLICT', `clientId ${clientId} belongs to a different request or record.`);
}

/** Runs `write` in a transaction at most once per `input.clientId`, and returns the record either way. */
export function writeOnce<Input extends { clientId: string }, Entity>(
  { database, user }: RequestContext,
  { operation, input, write, load }: ReplayableWrite<Input, Entity>,
): Creation<Entity> {
  const { clientId } = input;
  const requestHash = hashRequest(operation, input);
  return database.runInTransaction(() => {
    const earlierRequest = findClientRequest(database, clientId);
    if (!earlierRequest) {
      if (isRecordIdTaken(database, clientId)) throw createClientIdConflict(clientId);
      insertClientRequest(database, { clientId, userId: user.id, requestHash });
      write();
    } else if (earlierRequest.userId !== user.id || earlierRequest.requestHash !== requestHash) {
      throw createClientIdConflict(clientId);
    }
    return { isReplay: earlierRequest !== undefined, record: load() };
  });
}
