import { z } from 'zod';
import { adminOverviewSchema } from '../admin/schemas.ts';
import { etpOverviewSchema } from '../etp/schemas.ts';
import { fleetOverviewSchema } from '../breakdowns/schemas.ts';
import { grievanceOverviewSchema } from '../grievances/schemas.ts';
import { inspectionOverviewSchema } from '../inspections/schemas.ts';
import { approvalOverviewSchema, leaveOverviewSchema } from '../leave/schemas.ts';
import { vehicleSchema } from '../vehicles/schemas.ts';

export const homeSummarySchema = z
  .object({
    admin: adminOverviewSchema.nullable(),
    etp: etpOverviewSchema.nullable(),
    fleet: fleetOverviewSchema.nullable(),
    ownVehicle: vehicleSchema.nullable(),
    grievances: grievanceOverviewSchema.nullable(),
    inspections: inspectionOverviewSchema.nullable(),
    leave: leaveOverviewSchema.nullable(),
    approvals: approvalOverviewSchema.nullable(),
  })
  .meta({ id: 'HomeSummary', description: 'A section is null when the caller lacks its permission.' });

export type HomeSummary = z.output<typeof homeSummarySchema>;
