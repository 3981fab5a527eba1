import type { OperationContext } from '../../context.ts';
import { createFieldProblem, requireRecord } from '../../http/problems.ts';
import { getCurrentYear } from '../../time-zone.ts';
import { describeChanges, recordAuditEvent } from '../audit/service.ts';
import { findLeaveType } from '../leave-types/queries.ts';
import { findUser } from '../users/queries.ts';
import { findBalanceSetting, selectBalance, selectBalances, upsertBalanceSetting } from './queries.ts';
import type { BalanceSetting, LeaveBalance } from './schemas.ts';
import type { UpsertOutcome } from '../../domain/imports.ts';

export function listBalances(
  context: OperationContext,
  userId: string,
  year = getCurrentYear(context),
): LeaveBalance[] {
  requireRecord(findUser(context.database, userId), 'User', userId);
  return selectBalances(context.database, userId, year);
}

/** Stores an individual quota for an existing user and type, without an audit event. Call inside a transaction. */
export function applyBalanceSetting({ database }: OperationContext, setting: BalanceSetting): UpsertOutcome {
  const currentSetting = findBalanceSetting(database, setting);
  const openingUsedDays = setting.openingUsedDays ?? currentSetting?.openingUsedDays ?? 0;
  if (currentSetting?.quota === setting.quota && currentSetting.openingUsedDays === openingUsedDays) return 'unchanged';
  upsertBalanceSetting(database, { ...setting, openingUsedDays });
  return currentSetting ? 'updated' : 'created';
}

export function setBalance(context: OperationContext, setting: BalanceSetting): LeaveBalance {
  const { database } = context;
  const { userId, leaveTypeId, year } = setting;
  return database.runInTransaction(() => {
    const user = findUser(database, userId);
    if (!user) throw createFieldProblem('userId', 'INVALID', `userId ${userId} is not a user.`);
    if (!findLeaveType(database, leaveTypeId)) {
      throw createFieldProblem('leaveTypeId', 'INVALID', `leaveTypeId ${leaveTypeId} is not a leave type.`);
    }
    const currentBalance = selectBalance(database, setting);
    applyBalanceSetting(context, setting);
    const balance = selectBalance(database, setting);
    const changes = describeChanges(currentBalance, { quota: balance.quota, openingUsedDays: balance.openingUsedDays });
    const details = { leaveType: balance.leaveTypeName, year, ...changes };
    recordAuditEvent(context, {
      action: 'leaveBalance.updated',
      targetId: userId,
      targetLabel: user.fullName,
      details,
    });
    return balance;
  });
}
