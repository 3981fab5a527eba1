import { z } from 'zod';

const exportKindSchema = z
  .enum(['grievances', 'inspections', 'breakdowns', 'verifications'])
  .meta({ id: 'ExportKind' });

export const exportParamsSchema = z.object({ kind: exportKindSchema });

export type ExportKind = z.output<typeof exportKindSchema>;
