import type { Database } from '../../database/database.ts';

export interface Account {
  id: string;
  login: string;
  passwordHash: string | null;
  passwordExpiresAt: string | null;
  userId: string | null;
  /** 0 when the account's profile is deactivated. */
  active: number;
}

export function findAccount(database: Database, login: string): Account | undefined {
  return database.findRow(
    `SELECT accounts.id, login, password_hash AS passwordHash, password_expires_at AS passwordExpiresAt,
       users.id AS userId, coalesce(users.active, 1) AS active
     FROM accounts LEFT JOIN users ON users.auth_subject = accounts.id
     WHERE login = @login`,
    { login },
  );
}

export function insertAccount(database: Database, account: Pick<Account, 'id' | 'login'>): void {
  database.run('INSERT INTO accounts (id, login) VALUES (@id, @login)', account);
}

export function updateLogin(database: Database, account: Pick<Account, 'id' | 'login'>): void {
  database.run('UPDATE accounts SET login = @login WHERE id = @id', account);
}

export function updatePassword(
  database: Database,
  account: Pick<Account, 'id' | 'passwordHash' | 'passwordExpiresAt'>,
): void {
  database.run(
    'UPDATE accounts SET password_hash = @passwordHash, password_expires_at = @passwordExpiresAt WHERE id = @id',
    account,
  );
}

export function markSignedIn(database: Database, accountId: string, now: string): void {
  database.run('UPDATE accounts SET last_signed_in_at = @now WHERE id = @accountId', { accountId, now });
}
