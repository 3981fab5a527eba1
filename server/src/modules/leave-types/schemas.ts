import { z } from 'zod';
import { MAX_LEAVE_QUOTA_DAYS } from '../../domain/leave.ts';
import { idSchema, nameSchema } from '../../http/fields.ts';

export const dayCountSchema = z.number().min(0).max(MAX_LEAVE_QUOTA_DAYS).multipleOf(0.5);

export const leaveTypeSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    annualQuota: z.number(),
    allowHalfDay: z.boolean(),
    active: z.boolean(),
  })
  .meta({ id: 'LeaveType' });

const leaveTypeFieldsSchema = z.object({ name: nameSchema, annualQuota: dayCountSchema, allowHalfDay: z.boolean() });
export const newLeaveTypeSchema = leaveTypeFieldsSchema.extend({ clientId: idSchema });
export const leaveTypeChangesSchema = leaveTypeFieldsSchema.extend({ active: z.boolean() }).partial();

export type LeaveType = z.output<typeof leaveTypeSchema>;
export type NewLeaveType = z.output<typeof newLeaveTypeSchema>;
export type LeaveTypeChanges = z.output<typeof leaveTypeChangesSchema>;
