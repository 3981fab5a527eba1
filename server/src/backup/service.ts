import { existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getDataPaths, type DataPaths } from '../config.ts';
import { getPhotoPath, syncDirectory } from '../modules/photos/storage.ts';
import { assertIntegrity, listPhotoIds, revokeAllTokens, writeSnapshot } from './snapshot.ts';

export interface CopyResult {
  photoCount: number;
  /** Photos that the database lists but that have no file in the source. */
  missingPhotoIds: string[];
}

/** The database has this path until its photos are on disk, so an interrupted copy has no usable database. */
function getPartialDatabasePath({ databasePath }: DataPaths): string {
  return `${databasePath}.partial`;
}

/** Returns the ids of the photos in the copy. */
function copyDatabase(databasePath: string, copyPath: string): string[] {
  try {
    writeSnapshot(databasePath, copyPath);
    assertIntegrity(copyPath);
    return listPhotoIds(copyPath);
  } catch (cause) {
    throw new Error(`Cannot copy ${databasePath} as a Kshetra database: ${(cause as Error).message}`, { cause });
  }
}

/** Photo files never change and are written before their rows commit, so the snapshot's photos already exist. */
function copyData(source: DataPaths, target: DataPaths): CopyResult {
  const partialPath = getPartialDatabasePath(target);
  mkdirSync(target.photoDirectory, { recursive: true, mode: 0o700 });
  // VACUUM INTO accepts an empty file. This also discards the remains of an interrupted attempt.
  writeFileSync(partialPath, '', { mode: 0o600 });
  rmSync(`${partialPath}-journal`, { force: true });
  const photoIds = copyDatabase(source.databasePath, partialPath);

  const result: CopyResult = { photoCount: 0, missingPhotoIds: [] };
  for (const photoId of photoIds) {
    const sourcePath = getPhotoPath(source.photoDirectory, photoId);
    if (existsSync(sourcePath)) {
      writeFileSync(getPhotoPath(target.photoDirectory, photoId), readFileSync(sourcePath), {
        mode: 0o600,
        flush: true,
      });
      result.photoCount += 1;
    } else {
      result.missingPhotoIds.push(photoId);
    }
  }
  syncDirectory(target.photoDirectory);
  return result;
}

function commitDatabase(target: DataPaths): void {
  renameSync(getPartialDatabasePath(target), target.databasePath);
  syncDirectory(target.dataDirectory);
}

/** `outputDirectory` appears only when the backup is complete. The server may be running. */
export function createBackup(source: DataPaths, outputDirectory: string): CopyResult {
  if (!existsSync(source.databasePath)) throw new Error(`DATA_DIRECTORY ${source.dataDirectory} holds no database.`);
  const outputPath = path.resolve(outputDirectory);
  if (existsSync(outputPath)) throw new Error(`output_directory ${outputPath} already exists.`);

  mkdirSync(path.dirname(outputPath), { recursive: true, mode: 0o700 });
  const staging = getDataPaths(mkdtempSync(`${outputPath}.partial-`));
  try {
    const result = copyData(source, staging);
    commitDatabase(staging);
    renameSync(staging.dataDirectory, outputPath);
    syncDirectory(path.dirname(outputPath));
    return result;
  } finally {
    rmSync(staging.dataDirectory, { recursive: true, force: true });
  }
}

/** A failed restore leaves the partial database, which keeps the server from starting with an empty one. */
export function restoreBackup(
  backupDirectory: string,
  target: DataPaths,
  { allowMissingPhotos = false } = {},
): CopyResult {
  const source = getDataPaths(backupDirectory);
  if (!existsSync(source.databasePath)) {
    throw new Error(`backup_directory is not a complete backup: ${source.databasePath} does not exist.`);
  }
  // SQLite would apply a leftover write-ahead log to the restored database.
  const existingPath = [target.databasePath, `${target.databasePath}-wal`].find(existsSync);
  if (existingPath) throw new Error(`DATA_DIRECTORY already holds a database: ${existingPath}.`);

  const result = copyData(source, target);
  const { missingPhotoIds } = result;
  if (missingPhotoIds.length > 0 && !allowMissingPhotos) {
    throw new Error(
      `backup_directory lacks ${missingPhotoIds.length} photo file(s), such as ${missingPhotoIds[0]}.jpg. ` +
        'Complete the copy, or pass --allow-missing-photos.',
    );
  }
  revokeAllTokens(getPartialDatabasePath(target));
  commitDatabase(target);
  return result;
}

export function assertNoPartialRestore(paths: DataPaths): void {
  if (existsSync(getPartialDatabasePath(paths))) {
    throw new Error(`DATA_DIRECTORY ${paths.dataDirectory} holds an incomplete restore. Run restore-backup again.`);
  }
}
