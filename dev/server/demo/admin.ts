import { randomUUID } from 'node:crypto';
import { createApiKey } from '../../../server/src/modules/api-keys/service.ts';
import type { Directorate } from './staff.ts';

export function seedAdmin({ actAs }: Directorate): void {
  createApiKey(actAs('admin', 40), { clientId: randomUUID(), name: 'State eTP portal' });
}
