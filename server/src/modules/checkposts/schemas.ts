import { z } from 'zod';
import {
  flagSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  pageQuerySchema,
  searchSchema,
} from '../../http/fields.ts';

export const checkpostSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    district: z.string(),
    officeId: z.string(),
    officeName: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    active: z.boolean(),
  })
  .meta({ id: 'Checkpost' });

const checkpostFieldsSchema = z.object({
  name: nameSchema,
  district: nameSchema,
  officeId: idSchema,
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
});
export const newCheckpostSchema = checkpostFieldsSchema.extend({ clientId: idSchema });
export const checkpostChangesSchema = checkpostFieldsSchema.extend({ active: z.boolean() }).partial();
export const checkpostQuerySchema = pageQuerySchema.extend({
  search: searchSchema.optional(),
  officeId: idSchema.optional(),
  active: flagSchema.optional(),
});

export type Checkpost = z.output<typeof checkpostSchema>;
export type CheckpostFields = z.output<typeof checkpostFieldsSchema>;
export type NewCheckpost = z.output<typeof newCheckpostSchema>;
export type CheckpostChanges = z.output<typeof checkpostChangesSchema>;
export type CheckpostQuery = z.output<typeof checkpostQuerySchema>;
