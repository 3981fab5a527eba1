import { hash } from 'node:crypto';
import type { RequestContext } from '../../context.ts';
import { MAX_PHOTO_COUNT } from '../../domain/limits.ts';
import { ProblemError, requireRecord } from '../../http/problems.ts';
import type { FileResult } from '../../http/route.ts';
import { writeOnce, type Creation } from '../replay/service.ts';
import { encodeStoredPhoto, encodeThumbnail } from './images.ts';
import { findPhoto, insertPhoto, listPhotoUrls, toPhotoUrl } from './queries.ts';
import type { NewPhoto, Photo, PhotoSize } from './schemas.ts';
import { readPhotoFile, stagePhotoFile } from './storage.ts';
import { PHOTO_TARGETS } from './targets.ts';

function assertCanAttach(context: RequestContext, { recordType, recordId }: NewPhoto): void {
  if (PHOTO_TARGETS[recordType].getOwnerId(context, recordId) !== context.user.id) {
    throw new ProblemError('FORBIDDEN', `Only the owner of ${recordType} ${recordId} can attach photos.`);
  }
  if (listPhotoUrls(context.database, recordId).length >= MAX_PHOTO_COUNT) {
    throw new ProblemError('PHOTO_LIMIT_REACHED', `${recordType} ${recordId} already has ${MAX_PHOTO_COUNT} photos.`);
  }
}

export async function attachPhoto(context: RequestContext, photo: NewPhoto, content: Buffer): Promise<Creation<Photo>> {
  const storedContent = await encodeStoredPhoto(content);
  return stagePhotoFile(context.config.photoDirectory, storedContent, (commitFile) =>
    writeOnce(context, {
      operation: 'uploadPhoto',
      input: { ...photo, contentHash: hash('sha256', content) },
      write() {
        assertCanAttach(context, photo);
        insertPhoto(context.database, { ...photo, uploadedBy: context.user.id, createdAt: context.now });
        commitFile(photo.clientId);
        PHOTO_TARGETS[photo.recordType].publishUpdate(context, photo.recordId);
      },
      load: () => ({ id: photo.clientId, url: toPhotoUrl(photo.clientId) }),
    }),
  );
}

export async function getPhotoFile(context: RequestContext, photoId: string, size: PhotoSize): Promise<FileResult> {
  const { recordType, recordId } = requireRecord(findPhoto(context.database, photoId), 'Photo', photoId);
  // Throws unless the caller may read the record.
  PHOTO_TARGETS[recordType].getOwnerId(context, recordId);
  const content = requireRecord(await readPhotoFile(context.config.photoDirectory, photoId), 'Photo file', photoId);
  return { content: size === 'thumbnail' ? await encodeThumbnail(content) : content };
}
