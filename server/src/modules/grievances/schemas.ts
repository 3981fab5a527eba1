import { z } from 'zod';
import { GRIEVANCE_DESCRIPTION_LENGTH, GRIEVANCE_SUBJECT_LENGTH } from '../../domain/grievances.ts';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  noteSchema,
  pageQuerySchema,
  queuedWriteSchema,
  searchSchema,
} from '../../http/fields.ts';

const statusSchema = z
  .enum(['Submitted', 'Assigned', 'InProgress', 'Resolved', 'Closed', 'Reopened'])
  .meta({ id: 'GrievanceStatus' });
const categorySchema = z
  .enum(['pay', 'leave', 'transfer', 'facilities', 'equipment', 'safety', 'conduct', 'other'])
  .meta({ id: 'GrievanceCategory' });
const actionSchema = z
  .enum(['comment', 'assign', 'start', 'resolve', 'reopen', 'close'])
  .meta({ id: 'GrievanceAction' });

export const grievanceEventSchema = z
  .object({
    id: z.string(),
    grievanceId: z.string(),
    actorId: z.string().nullable().meta({ description: 'Null for the automatic close.' }),
    actorName: z.string().nullable(),
    type: z.enum(['status', 'comment', 'assign']),
    text: z.string(),
    fromStatus: statusSchema.nullable(),
    toStatus: statusSchema.nullable(),
    assignedTo: z.string().nullable(),
    assignedToName: z.string().nullable(),
    at: z.string(),
  })
  .meta({ id: 'GrievanceEvent' });

export const grievanceSummarySchema = z
  .object({
    id: z.string(),
    refNo: z.string(),
    raisedBy: z.string(),
    raisedByName: z.string(),
    officeId: z.string(),
    category: categorySchema,
    subject: z.string(),
    status: statusSchema,
    isConfidential: z.boolean(),
    assignedTo: z.string().nullable(),
    createdAt: z.string(),
    resolvedAt: z.string().nullable(),
    updatedAt: z.string(),
    dueAt: z.string(),
    isOverdue: z.boolean(),
    allowedActions: z.array(actionSchema),
  })
  .meta({ id: 'GrievanceSummary' });

export const grievanceSchema = grievanceSummarySchema
  .extend({
    officeName: z.string(),
    assignedToName: z.string().nullable(),
    description: z.string(),
    resolutionNote: z.string().nullable(),
    reopenableUntil: z.string().nullable(),
    photoUrls: z.array(z.string()),
    events: z.array(grievanceEventSchema).meta({ description: 'The timeline, newest first.' }),
  })
  .meta({ id: 'Grievance' });

export const grievanceCountsSchema = z
  .object({
    Open: z.int(),
    Overdue: z.int(),
    Submitted: z.int(),
    Assigned: z.int(),
    InProgress: z.int(),
    Reopened: z.int(),
    hasAny: z.boolean(),
  })
  .meta({ id: 'GrievanceCounts' });

const attentionSchema = z.object({ count: z.int(), oldest: grievanceSummarySchema }).meta({ id: 'GrievanceAttention' });

export const grievanceOverviewSchema = z
  .object({
    openCount: z.int(),
    overdue: attentionSchema.nullable(),
    unassigned: attentionSchema.nullable(),
    awaitingConfirmation: attentionSchema.nullable(),
  })
  .meta({ id: 'GrievanceOverview' });

export const grievanceFilterSchema = z.object({
  view: z.enum(['all', 'assigned', 'mine']).meta({ id: 'GrievanceView' }).optional(),
  officeId: idSchema.optional(),
  category: categorySchema.optional(),
  from: dateSchema.optional().meta({ description: 'The first local date of creation to include.' }),
  to: dateSchema.optional(),
  resolvedFrom: dateSchema.optional().meta({ description: 'A resolution range also sorts by resolution time.' }),
  resolvedTo: dateSchema.optional(),
});

export const grievanceQuerySchema = pageQuerySchema.extend({
  ...grievanceFilterSchema.shape,
  status: z
    .enum(['Open', 'Overdue', 'Unassigned', ...statusSchema.options])
    .meta({ id: 'GrievanceStatusFilter' })
    .optional(),
  search: searchSchema.optional(),
});

export const newGrievanceSchema = queuedWriteSchema.extend({
  category: categorySchema,
  subject: createTextSchema(GRIEVANCE_SUBJECT_LENGTH),
  description: createTextSchema(GRIEVANCE_DESCRIPTION_LENGTH),
  isConfidential: z.boolean().optional(),
});
export const newCommentSchema = queuedWriteSchema.extend({ text: noteSchema });
export const assignmentSchema = z.object({ assignedTo: idSchema });
export const resolutionSchema = z.object({ resolutionNote: noteSchema });
export const reopeningSchema = z.object({ reason: noteSchema });
export const assigneeQuerySchema = z.object({ search: searchSchema.optional() });

export type GrievanceStatus = z.output<typeof statusSchema>;
export type GrievanceAction = z.output<typeof actionSchema>;
export type GrievanceEvent = z.output<typeof grievanceEventSchema>;
export type GrievanceSummary = z.output<typeof grievanceSummarySchema>;
export type Grievance = z.output<typeof grievanceSchema>;
export type GrievanceCounts = z.output<typeof grievanceCountsSchema>;
export type GrievanceAttention = z.output<typeof attentionSchema>;
export type GrievanceOverview = z.output<typeof grievanceOverviewSchema>;
export type GrievanceQuery = z.output<typeof grievanceQuerySchema>;
export type GrievanceFilter = Omit<GrievanceQuery, 'cursor' | 'limit'>;
export type NewGrievance = z.output<typeof newGrievanceSchema>;
export type NewComment = z.output<typeof newCommentSchema>;
