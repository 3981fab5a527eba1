import type { Command } from 'commander';
import { createBackup, restoreBackup, type CopyResult } from '../backup/service.ts';
import { loadConfig } from '../config.ts';
import { resolveArgumentPath } from './paths.ts';

function printResult({ photoCount, missingPhotoIds }: CopyResult, directory: string): void {
  for (const photoId of missingPhotoIds) console.error(`Photo file ${photoId}.jpg is missing from the source.`);
  console.log(`Wrote the database and ${photoCount} photo(s) to ${directory}.`);
}

/** These commands open no services, so they neither create nor migrate a database. */
export function addBackupCommands(program: Command): void {
  program
    .command('create-backup')
    .description('Copy the database and photos, also while the server runs')
    .argument('<output_directory>', 'a directory that does not exist yet', resolveArgumentPath)
    .action((outputDirectory: string) => {
      printResult(createBackup(loadConfig(process.env), outputDirectory), outputDirectory);
    });

  program
    .command('restore-backup')
    .description('Copy a backup into a DATA_DIRECTORY that holds no database, and revoke all tokens')
    .argument('<backup_directory>', 'a directory with kshetra.db and photos', resolveArgumentPath)
    .option('--allow-missing-photos', 'restore even if photo files are missing')
    .action((backupDirectory: string, options: { allowMissingPhotos?: boolean }) => {
      const config = loadConfig(process.env);
      printResult(restoreBackup(backupDirectory, config, options), config.dataDirectory);
    });
}
