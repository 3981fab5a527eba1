import type { Database } from '../../database/database.ts';

export interface UserContact {
  employeeCode: string;
  fullName: string;
  phone: string | null;
}

/** Returns the office's active users who have never signed in. */
export function listUsersWithoutSignIn(database: Database, officeId: string): UserContact[] {
  return database.listRows(
    `SELECT employee_code AS employeeCode, full_name AS fullName, phone
     FROM users JOIN accounts ON accounts.id = users.auth_subject
     WHERE office_id = @officeId AND active = 1 AND last_signed_in_at IS NULL
     ORDER BY full_name`,
    { officeId },
  );
}
