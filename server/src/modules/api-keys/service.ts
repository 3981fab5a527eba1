import { hash, randomBytes } from 'node:crypto';
import type { OperationContext, RequestContext, Services } from '../../context.ts';
import type { Page, PageRequest } from '../../database/paging.ts';
import { ProblemError, requireRecord } from '../../http/problems.ts';
import { describeChanges, recordAuditEvent } from '../audit/service.ts';
import { writeOnce, type Creation } from '../replay/service.ts';
import { findActiveApiKeyByHash, findApiKey, insertApiKey, selectApiKeyPage, updateApiKeyRow } from './queries.ts';
import type { ApiKey, ApiKeyChanges, CreatedApiKey, NewApiKey } from './schemas.ts';

const KEY_PREFIX_LENGTH = 12;

/** A key has 256 random bits, so a fast unsalted hash protects it. */
function hashKey(key: string): string {
  return hash('sha256', key, 'base64url');
}

export function authenticateApiKey({ database }: Services, key: string): Pick<ApiKey, 'id' | 'name'> {
  const apiKey = findActiveApiKeyByHash(database, hashKey(key));
  if (!apiKey) throw new ProblemError('UNAUTHENTICATED', 'The X-Api-Key is unknown or revoked.');
  return apiKey;
}

function getApiKey(context: OperationContext, id: string): ApiKey {
  return requireRecord(findApiKey(context.database, id), 'API key', id);
}

export function listApiKeys(context: RequestContext, page: PageRequest): Page<ApiKey> {
  return selectApiKeyPage(context.database, page);
}

export function createApiKey(context: RequestContext, input: NewApiKey): Creation<CreatedApiKey> {
  const { clientId: id, name } = input;
  const key = `kshetra_${randomBytes(32).toString('base64url')}`;
  const { isReplay, record } = writeOnce(context, {
    operation: 'createApiKey',
    input,
    write() {
      const keyPrefix = key.slice(0, KEY_PREFIX_LENGTH);
      insertApiKey(context.database, { id, name, keyHash: hashKey(key), keyPrefix, createdAt: context.now });
      recordAuditEvent(context, { action: 'apiKey.created', targetId: id, targetLabel: name });
    },
    load: () => getApiKey(context, id),
  });
  return { isReplay, record: { ...record, key: isReplay ? null : key } };
}

export function updateApiKey(context: RequestContext, id: string, changes: ApiKeyChanges): ApiKey {
  return context.database.runInTransaction(() => {
    const currentKey = getApiKey(context, id);
    const isRevocation = currentKey.active && changes.active === false;
    const name = changes.name ?? currentKey.name;
    updateApiKeyRow(context.database, { id, name, revokedAt: isRevocation ? context.now : currentKey.revokedAt });
    recordAuditEvent(context, {
      action: isRevocation ? 'apiKey.revoked' : 'apiKey.updated',
      targetId: id,
      targetLabel: name,
      details: describeChanges(currentKey, changes),
    });
    return getApiKey(context, id);
  });
}
