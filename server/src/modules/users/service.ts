import { randomUUID } from 'node:crypto';
import type { OperationContext, RequestContext } from '../../context.ts';
import type { Page } from '../../database/paging.ts';
import { createFieldProblem, ProblemError, requireRecord } from '../../http/problems.ts';
import { describeChanges, recordAuditEvent } from '../audit/service.ts';
import { findAccount, updateLogin } from '../auth/account-queries.ts';
import { ensureAccount, resetPassword, setTemporaryPassword } from '../auth/account-service.ts';
import { generateTemporaryPassword } from '../auth/passwords.ts';
import { revokeAccountSessions } from '../auth/session-service.ts';
import { insertPastPosting } from '../etp/posting-queries.ts';
import { movePendingLeaveRequests } from '../leave/action-service.ts';
import { deleteScopeNotifications } from '../notifications/queries.ts';
import type { OfficeFields } from '../offices/schemas.ts';
import { ensureOffice } from '../offices/service.ts';
import { writeOnce, type Creation } from '../replay/service.ts';
import { assertValidSuccessor, handOverRecords, listApproverChanges } from './handover-service.ts';
import { findUser, listActiveAdminCodes, selectUserPage, upsertUser } from './queries.ts';
import type { CreatedUser, NewUser, User, UserChanges, UserFields, UserQuery } from './schemas.ts';
import { assertValidLinks } from './validation.ts';

export function getUser(context: OperationContext, id: string): User {
  return requireRecord(findUser(context.database, id), 'User', id);
}

export function listUsers(context: RequestContext, query: UserQuery): Page<User> {
  return selectUserPage(context.database, query);
}

/** Creates the profile and links it to the account of its employee code. Call inside a transaction. */
export function addUser(context: OperationContext, id: string, fields: UserFields): void {
  const account = ensureAccount(context, fields.employeeCode);
  if (account.userId) {
    throw createFieldProblem('employeeCode', 'ALREADY_EXISTS', `A user with employeeCode ${account.login} exists.`);
  }
  assertValidLinks(context, id, fields);
  upsertUser(context.database, { ...fields, id, authSubject: account.id, active: true });
  const { employeeCode, roles, officeId, hasStatewideScope } = fields;
  const details = { employeeCode, roles, officeId, hasStatewideScope };
  recordAuditEvent(context, { action: 'user.created', targetId: id, targetLabel: fields.fullName, details });
}

export async function createUser(context: RequestContext, input: NewUser): Promise<Creation<CreatedUser>> {
  const { password, passwordHash } = await generateTemporaryPassword();
  let temporaryPassword: string | null = null;
  return writeOnce(context, {
    operation: 'createUser',
    input,
    write() {
      addUser(context, input.clientId, input);
      const account = ensureAccount(context, input.employeeCode);
      if (account.passwordHash) return;
      setTemporaryPassword(context, account, passwordHash);
      temporaryPassword = password;
    },
    load: () => ({ ...getUser(context, input.clientId), temporaryPassword }),
  });
}

/** Returns the administrator's temporary password. */
export async function createAdmin(
  context: OperationContext,
  admin: Pick<UserFields, 'employeeCode' | 'fullName'>,
  office: OfficeFields,
): Promise<string> {
  const { password, passwordHash } = await generateTemporaryPassword();
  context.database.runInTransaction(() => {
    addUser(context, randomUUID(), { ...admin, roles: ['official', 'admin'], officeId: ensureOffice(context, office) });
    setTemporaryPassword(context, ensureAccount(context, admin.employeeCode), passwordHash);
  });
  return password;
}

function renameLogin(context: OperationContext, { authSubject, employeeCode }: User): void {
  if (findAccount(context.database, employeeCode)) {
    throw createFieldProblem('employeeCode', 'ALREADY_EXISTS', `An account with employeeCode ${employeeCode} exists.`);
  }
  updateLogin(context.database, { id: authSubject, login: employeeCode });
}

function hasLostScope(currentUser: User, user: User): boolean {
  if (!currentUser.roles.includes('official')) return false;
  if (!user.roles.includes('official')) return true;
  return !user.hasStatewideScope && (currentUser.hasStatewideScope || user.officeId !== currentUser.officeId);
}

function moveReportingStaff(context: OperationContext, official: User, successorId: string): void {
  for (const { userId, approverId } of listApproverChanges(context, official, successorId)) {
    updateUser(context, userId, { approverId });
  }
}

export function updateUser(context: OperationContext, id: string, { successorId, ...changes }: UserChanges): User {
  const { database } = context;
  return database.runInTransaction(() => {
    const currentUser = getUser(context, id);
    // A vehicle has one driver, so a deactivated one must not hold it.
    if (!(changes.active ?? currentUser.active)) changes.vehicleId = null;
    const user = { ...currentUser, ...changes };
    assertValidLinks(context, id, user, currentUser);
    assertValidSuccessor(context, currentUser, user, successorId);
    if (user.employeeCode !== currentUser.employeeCode) renameLogin(context, user);
    upsertUser(database, user);
    if (currentUser.roles.includes('admin') && listActiveAdminCodes(database).length === 0) {
      throw new ProblemError('LAST_ADMIN', `User ${id} is the last active administrator.`);
    }
    if (!user.active) revokeAccountSessions(context, user.authSubject, id);
    if (currentUser.checkpostId && user.checkpostId !== currentUser.checkpostId) {
      insertPastPosting(database, { userId: id, checkpostId: currentUser.checkpostId, endedAt: context.now });
    }
    handOverRecords(context, id, successorId);
    if (successorId) moveReportingStaff(context, user, successorId);
    if (hasLostScope(currentUser, user)) deleteScopeNotifications(database, id);
    if (user.approverId !== currentUser.approverId) movePendingLeaveRequests(context, getUser(context, id));
    const details = { ...describeChanges(currentUser, changes), successorId };
    recordAuditEvent(context, { action: 'user.updated', targetId: id, targetLabel: user.fullName, details });
    return getUser(context, id);
  });
}

export async function resetUserPassword(context: RequestContext, id: string): Promise<{ temporaryPassword: string }> {
  return { temporaryPassword: await resetPassword(context, getUser(context, id).employeeCode) };
}
