import { z } from 'zod';
import { LEAVE_REASON_LENGTH } from '../../domain/leave.ts';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  noteSchema,
  pageQuerySchema,
  queuedWriteSchema,
} from '../../http/fields.ts';
import { leaveBalanceSchema } from '../leave-balances/schemas.ts';

const statusSchema = z.enum(['Pending', 'Approved', 'Rejected', 'Cancelled']).meta({ id: 'LeaveStatus' });
const actionSchema = z.enum(['approve', 'reject', 'cancel', 'revoke']).meta({ id: 'LeaveAction' });

const eventSchema = z
  .object({
    type: z
      .enum(['applied', 'approved', 'rejected', 'cancelled', 'revoked', 'recounted', 'moved'])
      .meta({ id: 'LeaveEventType' }),
    actorName: z.string().nullable(),
    text: z.string().meta({ description: "The remark, the holiday of a recount, or the new approver's name." }),
    days: z.number().meta({ description: "The request's days after the event." }),
    at: z.string(),
  })
  .meta({ id: 'LeaveEvent' });

const chargeSchema = z
  .object({
    year: z.int(),
    days: z.number(),
    balance: z.number().meta({ description: "The requester's current balance of this type and year." }),
  })
  .meta({ id: 'LeaveCharge' });

const absenceSchema = z
  .object({ id: z.string(), userName: z.string(), startDate: z.string(), endDate: z.string(), status: statusSchema })
  .meta({ id: 'LeaveAbsence' });

export const leaveSummarySchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    userName: z.string(),
    leaveTypeId: z.string(),
    leaveTypeName: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    halfDay: z.boolean(),
    days: z.number(),
    reason: z.string(),
    status: statusSchema,
    approverId: z.string(),
    approverName: z.string(),
    approverRemark: z.string().nullable(),
    createdAt: z.string(),
    decidedAt: z.string().nullable(),
    updatedAt: z.string(),
    allowedActions: z.array(actionSchema),
  })
  .meta({ id: 'LeaveSummary' });

export const leaveApprovalSchema = leaveSummarySchema
  .extend({
    charges: z.array(chargeSchema),
    alsoAway: z
      .array(absenceSchema)
      .meta({ description: "The first overlapping requests of the caller's other staff, if the caller can decide." }),
    alsoAwayCount: z.int(),
  })
  .meta({ id: 'LeaveApproval' });

export const leaveRequestSchema = leaveApprovalSchema
  .extend({ events: z.array(eventSchema).meta({ description: 'The history, newest first.' }) })
  .meta({ id: 'LeaveRequest' });

export const leaveOverviewSchema = z
  .object({ primaryBalance: leaveBalanceSchema.nullable(), pendingCount: z.int() })
  .meta({ id: 'LeaveOverview', description: "`primaryBalance` is this year's balance of the first leave type." });

export const approvalOverviewSchema = z
  .object({ pendingCount: z.int(), earliest: leaveSummarySchema.nullable() })
  .meta({ id: 'ApprovalOverview', description: '`earliest` is the pending request that starts first.' });

export const leaveQuerySchema = pageQuerySchema.extend({ status: statusSchema.optional() });
export const approvalQuerySchema = pageQuerySchema.extend({
  view: z.enum(['pending', 'decided']).meta({ id: 'ApprovalView' }).optional(),
});

export const newLeaveRequestSchema = queuedWriteSchema.extend({
  leaveTypeId: idSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  halfDay: z.boolean().optional(),
  reason: createTextSchema(LEAVE_REASON_LENGTH),
});
export const remarkSchema = z.object({ remark: noteSchema });

export type LeaveStatus = z.output<typeof statusSchema>;
export type LeaveAction = z.output<typeof actionSchema>;
export type LeaveEvent = z.output<typeof eventSchema>;
export type LeaveAbsence = z.output<typeof absenceSchema>;
export type LeaveSummary = z.output<typeof leaveSummarySchema>;
export type LeaveApproval = z.output<typeof leaveApprovalSchema>;
export type LeaveRequest = z.output<typeof leaveRequestSchema>;
export type LeaveOverview = z.output<typeof leaveOverviewSchema>;
export type ApprovalOverview = z.output<typeof approvalOverviewSchema>;
export type LeaveQuery = z.output<typeof leaveQuerySchema>;
export type ApprovalQuery = z.output<typeof approvalQuerySchema>;
export type NewLeaveRequest = z.output<typeof newLeaveRequestSchema>;
