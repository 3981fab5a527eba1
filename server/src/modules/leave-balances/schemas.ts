import { z } from 'zod';
import { idSchema, yearQuerySchema, yearSchema } from '../../http/fields.ts';
import { dayCountSchema } from '../leave-types/schemas.ts';

export const leaveBalanceSchema = z
  .object({
    userId: z.string(),
    leaveTypeId: z.string(),
    leaveTypeName: z.string(),
    year: z.int(),
    quota: z.number(),
    hasIndividualQuota: z.boolean(),
    openingUsedDays: z.number().meta({ description: 'Days taken outside the app.' }),
    used: z.number().meta({ description: '`openingUsedDays` plus the approved days of the year.' }),
    pendingDays: z.number(),
    balance: z.number().meta({ description: '`quota` minus `used`.' }),
    available: z.number().meta({ description: '`balance` minus `pendingDays`.' }),
  })
  .meta({ id: 'LeaveBalance' });

export const userBalanceQuerySchema = yearQuerySchema.extend({ userId: idSchema });

export const balanceSettingSchema = z.object({
  userId: idSchema,
  leaveTypeId: idSchema,
  year: yearSchema,
  quota: dayCountSchema.nullable().meta({ description: "Null returns to the leave type's quota." }),
  openingUsedDays: dayCountSchema.optional().meta({ description: 'Without it, the stored value stays.' }),
});

export type LeaveBalance = z.output<typeof leaveBalanceSchema>;
export type BalanceSetting = z.output<typeof balanceSettingSchema>;
export type BalanceKey = Pick<LeaveBalance, 'userId' | 'leaveTypeId' | 'year'>;
