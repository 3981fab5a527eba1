import { randomUUID } from 'node:crypto';
import type { OperationContext, PublicContext, SessionContext } from '../../context.ts';
import { addDuration, DAY_MS } from '../../domain/time.ts';
import { createFieldProblem, ProblemError, requireRecord } from '../../http/problems.ts';
import { recordAuditEvent } from '../audit/service.ts';
import { findAccount, insertAccount, markSignedIn, updatePassword, type Account } from './account-queries.ts';
import { generateTemporaryPassword, hashPassword, verifyPassword } from './passwords.ts';
import type { Credentials, PasswordChange, Tokens } from './schemas.ts';
import { issueTokens, revokeAccountSessions } from './session-service.ts';

const TEMPORARY_PASSWORD_LIFETIME_MS = 7 * DAY_MS;

function createCredentialsProblem(): ProblemError {
  return new ProblemError('INVALID_CREDENTIALS', 'The login or the password is wrong.');
}

/** Returns the account if `password` is its current one. */
async function checkCredentials(
  context: PublicContext,
  { login, password }: Credentials,
): Promise<Account | undefined> {
  const account = findAccount(context.database, login);
  const isCorrect = await context.passwordThrottle.runAttempt(login, context.address, () =>
    verifyPassword(account?.active ? account.passwordHash : null, password),
  );
  return isCorrect ? account : undefined;
}

/** Hashing is asynchronous, so a reset or a deactivation may have happened since `account` was read. */
function assertCredentialsUnchanged(context: OperationContext, account: Account): void {
  const currentAccount = findAccount(context.database, account.login);
  if (!currentAccount?.active || currentAccount.passwordHash !== account.passwordHash) {
    throw createCredentialsProblem();
  }
}

/** An unknown login is not logged, because it may be a password typed into the wrong field. */
function recordFailedSignIn(context: PublicContext, account: Account | undefined): void {
  recordAuditEvent(context, {
    action: 'auth.signInFailed',
    targetId: account?.id,
    targetLabel: account?.login ?? '',
    details: { address: context.address },
  });
}

export async function signIn(context: PublicContext, credentials: Credentials): Promise<Tokens> {
  const account = await checkCredentials(context, credentials);
  if (!account) {
    recordFailedSignIn(context, findAccount(context.database, credentials.login));
    throw createCredentialsProblem();
  }
  const { passwordExpiresAt } = account;
  if (passwordExpiresAt && passwordExpiresAt <= context.now) {
    recordFailedSignIn(context, account);
    throw new ProblemError('TEMPORARY_PASSWORD_EXPIRED', `The temporary password expired at ${passwordExpiresAt}.`);
  }
  const details = { address: context.address };
  return context.database.runInGroupCommit(() => {
    assertCredentialsUnchanged(context, account);
    markSignedIn(context.database, account.id, context.now);
    recordAuditEvent(context, { action: 'auth.signedIn', targetId: account.id, targetLabel: account.login, details });
    return issueTokens(context, account.id);
  });
}

export async function changePassword(
  context: SessionContext,
  { currentPassword, newPassword }: PasswordChange,
): Promise<Tokens> {
  const account = await checkCredentials(context, { login: context.session.login, password: currentPassword });
  if (!account) throw createFieldProblem('currentPassword', 'INCORRECT', 'currentPassword is wrong.');
  if (newPassword === currentPassword) {
    throw createFieldProblem('newPassword', 'UNCHANGED', 'newPassword must differ from currentPassword.');
  }
  const passwordHash = await hashPassword(newPassword);
  return context.database.runInTransaction(() => {
    assertCredentialsUnchanged(context, account);
    updatePassword(context.database, { id: account.id, passwordHash, passwordExpiresAt: null });
    revokeAccountSessions(context, account.id, account.userId);
    recordAuditEvent(context, { action: 'auth.passwordChanged', targetId: account.id, targetLabel: account.login });
    return issueTokens(context, account.id);
  });
}

/** Returns the account of `login`, after creating it without a password if there is none. */
export function ensureAccount(context: OperationContext, login: string): Account {
  if (!findAccount(context.database, login)) insertAccount(context.database, { id: randomUUID(), login });
  return requireRecord(findAccount(context.database, login), 'Account', login);
}

export function getTemporaryPasswordExpiry(issuedAt: string): string {
  return addDuration(issuedAt, TEMPORARY_PASSWORD_LIFETIME_MS);
}

/** Replaces the password and revokes the account's tokens. Call inside a transaction. */
export function setTemporaryPassword(context: OperationContext, account: Account, passwordHash: string): void {
  const passwordExpiresAt = getTemporaryPasswordExpiry(context.now);
  updatePassword(context.database, { id: account.id, passwordHash, passwordExpiresAt });
  revokeAccountSessions(context, account.id, account.userId);
}

/** Issues a login that has no profile, and returns its temporary password. */
export async function createAccount(context: OperationContext, login: string): Promise<string> {
  const { password, passwordHash } = await generateTemporaryPassword();
  context.database.runInTransaction(() => {
    if (findAccount(context.database, login)) {
      throw createFieldProblem('employeeCode', 'ALREADY_EXISTS', `Account ${login} already exists.`);
    }
    const account = ensureAccount(context, login);
    setTemporaryPassword(context, account, passwordHash);
    recordAuditEvent(context, { action: 'auth.accountCreated', targetId: account.id, targetLabel: login });
  });
  return password;
}

/** Returns the new temporary password. */
export async function resetPassword(context: OperationContext, login: string): Promise<string> {
  const { password, passwordHash } = await generateTemporaryPassword();
  context.database.runInTransaction(() => {
    const account = requireRecord(findAccount(context.database, login), 'Account', login);
    setTemporaryPassword(context, account, passwordHash);
    recordAuditEvent(context, { action: 'auth.passwordReset', targetId: account.id, targetLabel: login });
  });
  return password;
}
