import { z } from 'zod';
import { NOTE_LENGTH } from '../../domain/limits.ts';
import {
  codeSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  noteSchema,
  pageQuerySchema,
  queuedWriteSchema,
  searchSchema,
} from '../../http/fields.ts';
import { quantitySchema, transitPassSchema } from './pass-schemas.ts';

const verdictSchema = z.enum(['Verified', 'Flagged', 'NotFound']).meta({ id: 'Verdict' });
const verdictReasonSchema = z
  .enum(['PASS_CANCELLED', 'PASS_EXPIRED', 'ALREADY_USED', 'VEHICLE_MISMATCH', 'QUANTITY_EXCEEDED', 'OPERATOR_FLAG'])
  .meta({ id: 'VerdictReason' });
const reviewReasonSchema = z
  .enum(['FLAGGED', 'NOT_FOUND', 'FOLLOWED_FLAG', 'RECEIVED_AFTER_EXPIRY', 'RECEIVED_LATE'])
  .meta({ id: 'ReviewReason' });
const reviewStatusSchema = z.enum(['Open', 'Closed']).meta({ id: 'ReviewStatus' });

const assessmentSchema = z.object({
  passNo: z.string(),
  seenVehicleRegNo: z.string(),
  observedQuantityTonnes: z.number().nullable(),
  at: z.string().meta({ description: 'The capture time, at which expiry is judged.' }),
  pass: transitPassSchema.nullable().meta({ description: 'The pass as it stood before this check.' }),
  computedVerdict: verdictSchema.meta({ description: "The verdict before the operator's flag." }),
  verdict: verdictSchema,
  reasons: z.array(verdictReasonSchema),
});

const recentFlagSchema = z.object({ checkpostName: z.string(), at: z.string() }).meta({ id: 'RecentFlag' });

export const verdictPreviewSchema = assessmentSchema
  .extend({
    recentFlag: recentFlagSchema.nullable().meta({ description: 'The last flag on this registration in 24 hours.' }),
    passesLastReceivedAt: z.string().nullable().meta({ description: 'Set only for NotFound.' }),
  })
  .meta({ id: 'VerdictPreview' });

export const verificationSchema = assessmentSchema
  .extend({
    id: z.string(),
    clientId: z.string(),
    officeId: z.string(),
    checkpostId: z.string(),
    checkpostName: z.string(),
    operatorId: z.string(),
    operatorName: z.string(),
    remark: z.string(),
    receivedAt: z.string(),
    reviewReasons: z.array(reviewReasonSchema),
    reviewStatus: reviewStatusSchema.nullable(),
    reviewedByName: z.string().nullable(),
    reviewedAt: z.string().nullable(),
    reviewNote: z.string().nullable(),
    allowedActions: z.array(z.enum(['review'])),
  })
  .meta({ id: 'Verification' });

export const observationSchema = z.object({
  passNo: codeSchema,
  seenVehicleRegNo: codeSchema,
  observedQuantityTonnes: quantitySchema.nullish().meta({ description: 'Absent when the load was not weighed.' }),
  remark: createTextSchema({ ...NOTE_LENGTH, min: 0 }).optional(),
  isFlaggedByOperator: z.boolean().optional().meta({ description: 'Recording it needs a remark.' }),
});

export const newVerificationSchema = observationSchema.extend({
  ...queuedWriteSchema.shape,
  isPendingCheck: z.boolean().optional().meta({ description: 'The operator recorded it without seeing a verdict.' }),
});

export const reviewSchema = z.object({ note: noteSchema });

export const verificationRangeSchema = z.object({
  view: z
    .enum(['checkpost', 'scope'])
    .meta({ id: 'VerificationView', description: "The caller's checkpost, or an official's scope (their default)." })
    .optional(),
  officeId: idSchema.optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

const verificationFilterSchema = verificationRangeSchema.extend({
  verdict: z
    .enum([...verdictSchema.options, 'Invalid'])
    .meta({ id: 'VerdictFilter', description: 'Invalid is Flagged or NotFound.' })
    .optional(),
  reviewStatus: reviewStatusSchema.optional(),
  search: searchSchema.optional().meta({ description: 'Any part of the pass number or of the seen registration.' }),
});

export const verificationQuerySchema = verificationFilterSchema.extend(pageQuerySchema.shape);

export const verificationCountsSchema = z
  .object({ Verified: z.int(), Flagged: z.int(), NotFound: z.int() })
  .meta({ id: 'VerificationCounts' });

export const etpOverviewSchema = z
  .object({
    checkpostCountToday: z.int().nullable().meta({ description: 'Null unless the caller is an operator.' }),
    openReviewCount: z.int().nullable().meta({ description: 'Null unless the caller is an official.' }),
  })
  .meta({ id: 'EtpOverview' });

export type VerdictReason = z.output<typeof verdictReasonSchema>;
export type ReviewReason = z.output<typeof reviewReasonSchema>;
export type Assessment = z.output<typeof assessmentSchema>;
export type RecentFlag = z.output<typeof recentFlagSchema>;
export type VerdictPreview = z.output<typeof verdictPreviewSchema>;
export type Verification = z.output<typeof verificationSchema>;
export type Observation = z.output<typeof observationSchema>;
export type NewVerification = z.output<typeof newVerificationSchema>;
export type VerificationRange = z.output<typeof verificationRangeSchema>;
export type VerificationFilter = z.output<typeof verificationFilterSchema>;
export type VerificationQuery = z.output<typeof verificationQuerySchema>;
export type VerificationCounts = z.output<typeof verificationCountsSchema>;
export type EtpOverview = z.output<typeof etpOverviewSchema>;
