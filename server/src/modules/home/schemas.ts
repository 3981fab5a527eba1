import { z } from 'zod';
import { grievanceOverviewSchema } from '../grievances/schemas.ts';

export const homeSummarySchema = z
  .object({
    grievances: grievanceOverviewSchema.nullable(),
  })
  .meta({ id: 'HomeSummary', description: 'A section is null when the caller lacks its permission.' });

export type HomeSummary = z.output<typeof homeSummarySchema>;
