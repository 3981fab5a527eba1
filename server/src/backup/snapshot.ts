import Sqlite from 'better-sqlite3';

/** Opens an existing database file for the duration of `operation`, without migrating it. */
function withConnection<Result>(databasePath: string, operation: (connection: Sqlite.Database) => Result): Result {
  const connection = new Sqlite(databasePath, { fileMustExist: true });
  try {
    return operation(connection);
  } finally {
    connection.close();
  }
}

/** VACUUM INTO reads one consistent state. SQLite's backup API would restart at each write of the running server. */
export function writeSnapshot(databasePath: string, snapshotPath: string): void {
  withConnection(databasePath, (connection) => connection.prepare('VACUUM INTO ?').run(snapshotPath));
}

export function assertIntegrity(databasePath: string): void {
  const result = withConnection(databasePath, (connection) => connection.pragma('integrity_check', { simple: true }));
  if (result !== 'ok') throw new Error(`The database fails integrity_check: ${result}`);
}

export function listPhotoIds(databasePath: string): string[] {
  return withConnection(databasePath, (connection) =>
    connection.prepare<[], string>('SELECT id FROM photos').pluck().all(),
  );
}

/** An access token is valid only while its session exists. */
export function revokeAllTokens(databasePath: string): void {
  withConnection(databasePath, (connection) => connection.exec('DELETE FROM refresh_tokens; DELETE FROM sessions'));
}
