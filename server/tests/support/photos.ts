import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { TestUser } from './test-server.ts';

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export async function uploadPhoto(
  user: Pick<TestUser, 'post'>,
  fields: { recordType: string; recordId: string; clientId?: string },
  content?: Buffer,
) {
  const file = content ?? (await createImage().jpeg().toBuffer());
  return user
    .post('/uploads')
    .field({ clientId: randomUUID(), ...fields })
    .attach('file', file, 'photo.jpg');
}
