import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { RequestContext } from '../../../server/src/context.ts';
import type { PhotoRecordType } from '../../../server/src/modules/photos/schemas.ts';
import { attachPhoto } from '../../../server/src/modules/photos/service.ts';

/** Drawings that stand in for photos. */
export type DemoPhotoName = 'damp-wall' | 'file-racks' | 'quarry';

export async function attachDemoPhoto(
  context: RequestContext,
  recordType: PhotoRecordType,
  recordId: string,
  name: DemoPhotoName,
): Promise<void> {
  await attachPhoto(
    context,
    { clientId: randomUUID(), recordType, recordId },
    readFileSync(new URL(`photos/${name}.png`, import.meta.url)),
  );
}
