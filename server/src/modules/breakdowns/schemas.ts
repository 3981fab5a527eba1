import { z } from 'zod';
import {
  BREAKDOWN_DESCRIPTION_LENGTH,
  ETA_NOTE_LENGTH,
  LOCATION_TEXT_LENGTH,
  MAX_ODOMETER_KM,
} from '../../domain/fleet.ts';
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  noteSchema,
  pageQuerySchema,
  phoneSchema,
  queuedWriteSchema,
} from '../../http/fields.ts';

export const breakdownStatusSchema = z
  .enum(['Reported', 'Acknowledged', 'Dispatched', 'Resolved', 'Closed'])
  .meta({ id: 'BreakdownStatus' });
export const issueTypeSchema = z.enum(['engine', 'tyre', 'electrical', 'accident', 'other']).meta({ id: 'IssueType' });
const actionSchema = z
  .enum(['message', 'acknowledge', 'dispatch', 'changeHelper', 'resolve', 'close', 'withdraw'])
  .meta({ id: 'BreakdownAction' });

export const breakdownMessageSchema = z
  .object({ id: z.string(), authorId: z.string(), authorName: z.string(), text: z.string(), at: z.string() })
  .meta({ id: 'BreakdownMessage' });

export const breakdownSummarySchema = z
  .object({
    id: z.string(),
    vehicleId: z.string(),
    vehicleRegNo: z.string(),
    driverId: z.string(),
    driverName: z.string(),
    driverPhone: z.string().nullable(),
    officeId: z.string(),
    issueType: issueTypeSchema,
    description: z.string(),
    odometer: z.int(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    locationText: z.string().nullable(),
    status: breakdownStatusSchema,
    helperName: z.string().nullable(),
    helperPhone: z.string().nullable(),
    etaNote: z.string().nullable(),
    createdAt: z.string(),
    acknowledgedAt: z.string().nullable(),
    dispatchedAt: z.string().nullable(),
    resolvedAt: z.string().nullable().meta({ description: 'Null in a Closed report that the driver withdrew.' }),
    closedAt: z.string().nullable(),
    updatedAt: z.string(),
    allowedActions: z.array(actionSchema),
  })
  .meta({ id: 'BreakdownSummary' });

export const breakdownSchema = breakdownSummarySchema
  .extend({
    officePhone: z.string().nullable(),
    officeLat: z.number().nullable(),
    officeLng: z.number().nullable(),
    photoUrls: z.array(z.string()),
    messages: z.array(breakdownMessageSchema).meta({ description: 'Oldest first.' }),
  })
  .meta({ id: 'Breakdown' });

export const fleetOverviewSchema = z
  .object({ vehicleCount: z.int(), openBreakdownCount: z.int(), latestBreakdown: breakdownSummarySchema.nullable() })
  .meta({ id: 'FleetOverview' });

export const breakdownQuerySchema = pageQuerySchema.extend({
  view: z.enum(['all', 'mine']).optional(),
  status: z
    .enum(['Open', ...breakdownStatusSchema.options])
    .meta({ id: 'BreakdownStatusFilter' })
    .optional(),
  officeId: idSchema.optional(),
  vehicleId: idSchema.optional(),
});

export const newBreakdownSchema = queuedWriteSchema.extend({
  vehicleId: idSchema,
  issueType: issueTypeSchema,
  description: createTextSchema(BREAKDOWN_DESCRIPTION_LENGTH),
  odometer: z.int().min(0).max(MAX_ODOMETER_KM),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  locationText: createTextSchema({ ...LOCATION_TEXT_LENGTH, min: 0 })
    .nullish()
    .meta({ description: 'Required without `lat` and `lng`.' }),
});
export const newMessageSchema = queuedWriteSchema.extend({ text: noteSchema });
export const helperSchema = z.object({
  helperName: nameSchema,
  etaNote: createTextSchema(ETA_NOTE_LENGTH),
  helperPhone: phoneSchema.nullish(),
});
export const repairOutcomeSchema = z.object({ vehicleStatus: z.enum(['Available', 'UnderRepair']) });

export type BreakdownStatus = z.output<typeof breakdownStatusSchema>;
export type BreakdownAction = z.output<typeof actionSchema>;
export type BreakdownMessage = z.output<typeof breakdownMessageSchema>;
export type BreakdownSummary = z.output<typeof breakdownSummarySchema>;
export type Breakdown = z.output<typeof breakdownSchema>;
export type FleetOverview = z.output<typeof fleetOverviewSchema>;
export type BreakdownQuery = z.output<typeof breakdownQuerySchema>;
export type NewBreakdown = z.output<typeof newBreakdownSchema>;
export type NewMessage = z.output<typeof newMessageSchema>;
export type Helper = z.output<typeof helperSchema>;
export type RepairOutcome = z.output<typeof repairOutcomeSchema>;
