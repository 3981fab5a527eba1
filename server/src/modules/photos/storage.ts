import { randomUUID } from 'node:crypto';
import { closeSync, fsyncSync, openSync, renameSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

function getPhotoPath(photoDirectory: string, photoId: string): string {
  return path.join(photoDirectory, `${photoId}.jpg`);
}

export function readPhotoFile(photoDirectory: string, photoId: string): Promise<Buffer> {
  return readFile(getPhotoPath(photoDirectory, photoId));
}

/**
 * Writes `content` to a temporary file and calls `operation`, which may commit the file as a photo. The commit is
 * synchronous so that it can run inside a transaction. An uncommitted file is removed.
 */
export async function stagePhotoFile<Result>(
  photoDirectory: string,
  content: Buffer,
  operation: (commitFile: (photoId: string) => void) => Result,
): Promise<Result> {
  const temporaryPath = path.join(photoDirectory, `${randomUUID()}.tmp`);
  try {
    await writeFile(temporaryPath, content, { flush: true });
    return operation((photoId) => {
      renameSync(temporaryPath, getPhotoPath(photoDirectory, photoId));
      syncDirectory(photoDirectory);
    });
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** A rename survives a power cut only after its directory is synced. Windows cannot open a directory. */
function syncDirectory(directory: string): void {
  if (process.platform === 'win32') return;
  const descriptor = openSync(directory, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}
