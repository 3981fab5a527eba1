import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Database } from './database.ts';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending `.sql` files in name order. One transaction covers them all, so a failure changes nothing. */
export function applyMigrations(database: Database, migrationDirectory = MIGRATION_DIRECTORY): void {
  const fileNames = readdirSync(migrationDirectory)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort();
  database.runInTransaction(() => {
    database.connection.exec('CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY) STRICT');
    const appliedNames = database.listRows<{ name: string }>('SELECT name FROM migrations').map((row) => row.name);
    const unknownName = appliedNames.find((name) => !fileNames.includes(name));
    if (unknownName) throw new Error(`The database has migration ${unknownName}, so it needs a newer server release.`);

    for (const name of fileNames.filter((fileName) => !appliedNames.includes(fileName))) {
      database.connection.exec(readFileSync(path.join(migrationDirectory, name), 'utf8'));
      database.run('INSERT INTO migrations (name) VALUES (@name)', { name });
    }
  });
}
