import { z } from 'zod';
import { dateSchema, idSchema } from '../../http/fields.ts';

const dateRangeSchema = z
  .object({ from: z.string(), to: z.string() })
  .meta({ id: 'DateRange', description: 'Local dates, both included.' });

const rangesSchema = z.object({ range: dateRangeSchema, verificationRange: dateRangeSchema });

const figuresSchema = z.object({
  openGrievanceCount: z.int(),
  overdueGrievanceCount: z.int(),
  resolvedGrievanceCount: z.int(),
  averageResolutionDays: z.number().nullable().meta({ description: 'Rounded to one decimal.' }),
  completedInspectionCount: z.int(),
  complianceRate: z.int().nullable().meta({ description: 'The mean of the scores that are not null.' }),
  validVerificationCount: z.int(),
  invalidVerificationCount: z.int(),
});

const dailyCountSchema = z.object({ date: z.string(), count: z.int() }).meta({ id: 'DailyCount' });

export const dashboardSchema = rangesSchema
  .extend({
    ...figuresSchema.shape,
    openGrievancesByStatus: z.object({ Submitted: z.int(), Assigned: z.int(), InProgress: z.int(), Reopened: z.int() }),
    pendingLeaveCount: z.int().meta({ description: 'The requests that the caller can decide, whatever `officeId`.' }),
    activeBreakdownCount: z.int(),
    grievancesByDay: z.array(dailyCountSchema).meta({ description: 'The last 30 days, oldest first.' }),
  })
  .meta({ id: 'Dashboard', description: '`range` applies to resolutions and inspections.' });

const officeSchema = z.object({ id: z.string(), name: z.string() }).meta({ id: 'DashboardOffice' });
const officeFiguresSchema = officeSchema.extend(figuresSchema.shape).meta({ id: 'OfficeFigures' });

export const officeListSchema = z.object({ items: z.array(officeSchema) });
export const comparisonSchema = rangesSchema
  .extend({ offices: z.array(officeFiguresSchema) })
  .meta({ id: 'OfficeComparison' });

export const rangeQuerySchema = z.object({ from: dateSchema.optional(), to: dateSchema.optional() });
export const dashboardQuerySchema = rangeQuerySchema.extend({ officeId: idSchema.optional() });

export type DashboardRanges = z.output<typeof rangesSchema>;
export type Figures = z.output<typeof figuresSchema>;
export type DailyCount = z.output<typeof dailyCountSchema>;
export type Dashboard = z.output<typeof dashboardSchema>;
export type DashboardOffice = z.output<typeof officeSchema>;
export type OfficeFigures = z.output<typeof officeFiguresSchema>;
export type OfficeComparison = z.output<typeof comparisonSchema>;
export type RangeQuery = z.output<typeof rangeQuerySchema>;
export type DashboardQuery = z.output<typeof dashboardQuerySchema>;
