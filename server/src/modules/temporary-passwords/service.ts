import type { RequestContext } from '../../context.ts';
import { ProblemError } from '../../http/problems.ts';
import type { FileResult } from '../../http/route.ts';
import { createXlsxStream, type SpreadsheetCell } from '../../spreadsheets/xlsx-writer.ts';
import { toLocalDate } from '../../time-zone.ts';
import { recordAuditEvent } from '../audit/service.ts';
import { findAccount } from '../auth/account-queries.ts';
import { getTemporaryPasswordExpiry, setTemporaryPassword } from '../auth/account-service.ts';
import { generateTemporaryPassword, type TemporaryPassword } from '../auth/passwords.ts';
import { getOffice } from '../offices/service.ts';
import { listUsersWithoutSignIn } from './queries.ts';

// Hashes run on Node's pool of four threads, which sign-ins also need.
const CONCURRENT_HASH_COUNT = 2;

const COLUMNS = [
  { header: 'Employee code' },
  { header: 'Full name', width: 32 },
  { header: 'Phone' },
  { header: 'Temporary password', width: 24 },
  { header: 'Expires on', format: 'date' as const },
];

async function generatePasswords(passwordCount: number): Promise<TemporaryPassword[]> {
  const passwords: TemporaryPassword[] = [];
  while (passwords.length < passwordCount) {
    const length = Math.min(CONCURRENT_HASH_COUNT, passwordCount - passwords.length);
    passwords.push(...(await Promise.all(Array.from({ length }, generateTemporaryPassword))));
  }
  return passwords;
}

/** Replaces the password of each active user of the office who has never signed in, and returns the list as XLSX. */
export async function issueOfficePasswords(context: RequestContext, officeId: string): Promise<FileResult> {
  const { database, config, now } = context;
  const office = getOffice(context, officeId);
  const passwords = await generatePasswords(listUsersWithoutSignIn(database, officeId).length);
  const expiryDate = new Date(toLocalDate(getTemporaryPasswordExpiry(now), config.timeZone));

  const rows: SpreadsheetCell[][] = [];
  database.runInTransaction(() => {
    // The list is read again, because someone may have signed in during hashing.
    for (const { employeeCode, fullName, phone } of listUsersWithoutSignIn(database, officeId)) {
      const account = findAccount(database, employeeCode);
      const temporaryPassword = passwords.pop();
      if (!account || !temporaryPassword) continue;
      setTemporaryPassword(context, account, temporaryPassword.passwordHash);
      rows.push([employeeCode, fullName, phone, temporaryPassword.password, expiryDate]);
    }
    if (rows.length === 0) {
      throw new ProblemError('NO_PASSWORDS_TO_ISSUE', `Every active user of office ${officeId} has signed in.`);
    }
    recordAuditEvent(context, {
      action: 'office.passwordsIssued',
      targetId: officeId,
      targetLabel: office.name,
      details: { userCount: rows.length },
    });
  });
  const fileName = `temporary-passwords-${toLocalDate(now, config.timeZone)}.xlsx`;
  return { content: createXlsxStream({ name: 'Temporary passwords', columns: COLUMNS, rows }), fileName };
}
