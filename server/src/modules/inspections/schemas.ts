import { z } from 'zod';
import { CHECKLIST_RESULTS, INSPECTION_REMARKS_LENGTH, MAX_CHECKLIST_ITEM_COUNT } from '../../domain/inspections.ts';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  pageQuerySchema,
  queuedWriteSchema,
  searchSchema,
} from '../../http/fields.ts';
import { itemFieldsSchema, siteTypeSchema, templateItemSchema } from '../checklist-templates/schemas.ts';

const statusSchema = z.enum(['Scheduled', 'Completed', 'Cancelled']).meta({ id: 'InspectionStatus' });
const actionSchema = z.enum(['recordFindings', 'cancel']).meta({ id: 'InspectionAction' });
const resultSchema = z.enum(CHECKLIST_RESULTS).meta({ id: 'ChecklistResult' });

export const inspectionSummarySchema = z
  .object({
    id: z.string(),
    siteName: z.string(),
    siteType: siteTypeSchema,
    officeId: z.string(),
    officeName: z.string(),
    inspectorId: z.string(),
    inspectorName: z.string(),
    scheduledDate: z.string(),
    status: statusSchema,
    complianceScore: z.int().nullable(),
    completedAt: z.string().nullable(),
    followUpOf: z.string().nullable().meta({ description: 'The inspection whose findings scheduled this one.' }),
    allowedActions: z.array(actionSchema),
  })
  .meta({ id: 'InspectionSummary' });

const siteScoreSchema = z
  .object({ id: z.string(), completedAt: z.string(), complianceScore: z.int().nullable(), inspectorName: z.string() })
  .meta({ id: 'SiteScore' });

export const inspectionSchema = inspectionSummarySchema
  .extend({
    createdBy: z.string(),
    createdByName: z.string(),
    cancelledByName: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    checklist: z.array(templateItemSchema.extend({ result: resultSchema }).meta({ id: 'ChecklistItem' })),
    remarks: z.string(),
    photoUrls: z.array(z.string()),
    findingsPosition: z
      .object({ lat: z.number(), lng: z.number(), accuracyMetres: z.number().nullable() })
      .nullable()
      .meta({ description: 'Where the phone was when the findings were recorded.' }),
    followUpDate: z.string().nullable(),
    followUpId: z.string().nullable(),
    earlierScores: z.array(siteScoreSchema).meta({ description: 'Earlier inspections of the site, newest first.' }),
  })
  .meta({ id: 'Inspection' });

export const inspectionSiteSchema = z
  .object({ siteName: z.string(), siteType: siteTypeSchema })
  .meta({ id: 'InspectionSite' });

const attentionSchema = z
  .object({ count: z.int(), earliest: inspectionSummarySchema })
  .meta({ id: 'InspectionAttention' });

export const inspectionOverviewSchema = z
  .object({ scheduledCount: z.int(), overdue: attentionSchema.nullable(), dueToday: attentionSchema.nullable() })
  .meta({ id: 'InspectionOverview', description: 'Counts the inspections of which the caller is the inspector.' });

export const inspectionQuerySchema = pageQuerySchema.extend({
  view: z.enum(['all', 'mine']).meta({ id: 'InspectionView' }).optional(),
  status: z
    .enum(['Overdue', ...statusSchema.options])
    .meta({ id: 'InspectionStatusFilter' })
    .optional(),
  officeId: idSchema.optional(),
  from: dateSchema.optional().meta({ description: 'Bounds the completion date, or else the scheduled date.' }),
  to: dateSchema.optional(),
  search: searchSchema.optional(),
});

export const inspectorQuerySchema = z.object({ search: searchSchema.optional() });

export const newInspectionSchema = queuedWriteSchema.extend({
  siteName: nameSchema,
  siteType: siteTypeSchema,
  scheduledDate: dateSchema,
  inspectorId: idSchema,
  lat: latitudeSchema.optional(),
  lng: longitudeSchema.optional(),
});

export const findingsSchema = queuedWriteSchema.extend({
  checklist: z
    .array(itemFieldsSchema.extend({ result: resultSchema }))
    .min(1)
    .max(MAX_CHECKLIST_ITEM_COUNT),
  remarks: createTextSchema(INSPECTION_REMARKS_LENGTH).optional(),
  followUpDate: dateSchema.optional(),
  lat: latitudeSchema.optional(),
  lng: longitudeSchema.optional(),
  accuracyMetres: z.number().min(0).optional(),
});

export type InspectionAction = z.output<typeof actionSchema>;
export type InspectionSummary = z.output<typeof inspectionSummarySchema>;
export type Inspection = z.output<typeof inspectionSchema>;
export type SiteScore = z.output<typeof siteScoreSchema>;
export type InspectionSite = z.output<typeof inspectionSiteSchema>;
export type InspectionAttention = z.output<typeof attentionSchema>;
export type InspectionOverview = z.output<typeof inspectionOverviewSchema>;
export type InspectionQuery = z.output<typeof inspectionQuerySchema>;
export type InspectionFilter = Omit<InspectionQuery, 'cursor' | 'limit'>;
export type NewInspection = z.output<typeof newInspectionSchema>;
export type Findings = z.output<typeof findingsSchema>;
