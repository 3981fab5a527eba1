import { z } from 'zod';
import { IMPORT_KINDS } from '../../domain/imports.ts';
import { flagSchema } from '../../http/fields.ts';

export const importParamsSchema = z.object({ kind: z.enum(IMPORT_KINDS) });
export const importQuerySchema = z.object({ dryRun: flagSchema.optional() });

export const importResultSchema = z
  .object({
    createdCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    ignoredColumns: z.array(z.string()).meta({ description: 'The headings that match no column of the kind.' }),
  })
  .meta({ id: 'ImportResult' });

export type ImportResult = z.output<typeof importResultSchema>;
