import { randomUUID } from 'node:crypto';
import { closeSync, fsyncSync, openSync, renameSync } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const STAGED_FILE_EXTENSION = '.tmp';

export function getPhotoPath(photoDirectory: string, photoId: string): string {
  return path.join(photoDirectory, `${photoId}.jpg`);
}

/** Returns undefined for a missing file, which a restore with --allow-missing-photos can leave. */
export async function readPhotoFile(photoDirectory: string, photoId: string): Promise<Buffer | undefined> {
  try {
    return await readFile(getPhotoPath(photoDirectory, photoId));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
    throw error;
  }
}

/** Removes the temporary files that a killed server leaves. No upload may be in progress. */
export async function removeStagedFiles(photoDirectory: string): Promise<void> {
  const fileNames = (await readdir(photoDirectory)).filter((fileName) => fileName.endsWith(STAGED_FILE_EXTENSION));
  await Promise.all(fileNames.map((fileName) => rm(path.join(photoDirectory, fileName), { force: true })));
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
  const temporaryPath = path.join(photoDirectory, `${randomUUID()}${STAGED_FILE_EXTENSION}`);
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
export function syncDirectory(directory: string): void {
  if (process.platform === 'win32') return;
  const descriptor = openSync(directory, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}
