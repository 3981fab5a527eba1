import { z } from 'zod';
import { MAX_QUANTITY_TONNES, MIN_QUANTITY_TONNES } from '../../domain/etp.ts';
import { codeSchema, createTextSchema, instantSchema, nameSchema } from '../../http/fields.ts';

const MAX_BATCH_SIZE = 1000;

export const passStatusSchema = z.enum(['Active', 'Used', 'Cancelled', 'Expired']).meta({ id: 'PassStatus' });
export const quantitySchema = z.number().min(MIN_QUANTITY_TONNES).max(MAX_QUANTITY_TONNES);
export const locationNameSchema = createTextSchema({ min: 1, max: 300 });

export const transitPassSchema = z
  .object({
    passNo: z.string(),
    issuedAt: z.string(),
    validUntil: z.string(),
    mineral: z.string(),
    quantityTonnes: z.number(),
    vehicleRegNo: z.string(),
    origin: z.string(),
    destination: z.string(),
    status: passStatusSchema,
    usedAt: z.string().nullable().meta({ description: 'Null unless a checkpost verified the pass.' }),
    usedAtCheckpostName: z.string().nullable(),
  })
  .meta({ id: 'TransitPass' });

const passFieldsSchema = z.object({
  passNo: codeSchema,
  issuedAt: instantSchema,
  validUntil: instantSchema,
  mineral: nameSchema,
  quantityTonnes: quantitySchema,
  vehicleRegNo: codeSchema,
  origin: locationNameSchema,
  destination: locationNameSchema,
  status: passStatusSchema.optional(),
});

export const passBatchSchema = z.object({
  passes: z
    .array(passFieldsSchema.refine(({ issuedAt, validUntil }) => validUntil >= issuedAt, { path: ['validUntil'] }))
    .max(MAX_BATCH_SIZE),
});

export const passUpsertCountsSchema = z
  .object({ createdCount: z.int(), updatedCount: z.int(), unchangedCount: z.int() })
  .meta({ id: 'PassUpsertCounts' });

export const passParamsSchema = z.object({ passNo: codeSchema });

export type TransitPass = z.output<typeof transitPassSchema>;
export type PassFields = z.output<typeof passFieldsSchema>;
export type PassUpsertCounts = z.output<typeof passUpsertCountsSchema>;
