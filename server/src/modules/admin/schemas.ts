import { z } from 'zod';

const setupStepSchema = z
  .enum([
    'offices',
    'checkposts',
    'vehicles',
    'users',
    'statewideOfficial',
    'approvers',
    'passwords',
    'leaveTypes',
    'holidays',
    'passes',
  ])
  .meta({ id: 'SetupStep' });

const countsSchema = z
  .object({
    users: z.int(),
    offices: z.int(),
    checkposts: z.int(),
    vehicles: z.int(),
    leaveTypes: z.int(),
    holidays: z.int().meta({ description: 'In the current year.' }),
    checklists: z.int(),
    apiKeys: z.int(),
  })
  .meta({ description: 'Active records only.' });

export const adminOverviewSchema = z
  .object({
    counts: countsSchema,
    setupSteps: z.array(z.object({ name: setupStepSchema, isDone: z.boolean() })),
  })
  .meta({ id: 'AdminOverview' });

export const SETUP_STEPS = setupStepSchema.options;

export type SetupStep = z.output<typeof setupStepSchema>;
export type RecordCounts = z.output<typeof countsSchema>;
export type AdminOverview = z.output<typeof adminOverviewSchema>;
