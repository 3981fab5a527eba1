import { ensureHoliday } from '../../holidays/service.ts';
import { applyBalanceSetting } from '../../leave-balances/service.ts';
import { findLeaveTypeByName } from '../../leave-types/queries.ts';
import { findUserByCode } from '../../users/queries.ts';
import { CellError } from '../row-errors.ts';
import { requireOfficeId } from './records.ts';
import type { Importer } from './types.ts';

export const holidayImporter: Importer<'holidays'> = {
  applyRow: (context, { date, name, office }) =>
    ensureHoliday(context, { date, name, officeId: office ? requireOfficeId(context, office) : null }),
};

export const balanceImporter: Importer<'leave-balances'> = {
  applyRow(context, { employeeCode, leaveType, year, quota, used }) {
    const userId = findUserByCode(context.database, employeeCode)?.id;
    if (!userId) throw new CellError('NOT_FOUND', { field: 'employeeCode' });
    const leaveTypeId = findLeaveTypeByName(context.database, leaveType)?.id;
    if (!leaveTypeId) throw new CellError('NOT_FOUND', { field: 'leaveType' });
    return applyBalanceSetting(context, {
      userId,
      leaveTypeId,
      year,
      quota,
      openingUsedDays: used === null ? 0 : used,
    });
  },
};
