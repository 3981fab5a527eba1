import { z } from 'zod';
import {
  flagSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  pageQuerySchema,
  phoneSchema,
  searchSchema,
} from '../../http/fields.ts';

export const officeSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    district: z.string(),
    phone: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    active: z.boolean(),
  })
  .meta({ id: 'Office' });

const officeFieldsSchema = z.object({
  name: nameSchema,
  district: nameSchema,
  phone: phoneSchema.nullish(),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
});
export const newOfficeSchema = officeFieldsSchema.extend({ clientId: idSchema });
export const officeChangesSchema = officeFieldsSchema.extend({ active: z.boolean() }).partial();
export const officeQuerySchema = pageQuerySchema.extend({
  search: searchSchema.optional(),
  active: flagSchema.optional(),
});

export type Office = z.output<typeof officeSchema>;
export type OfficeFields = z.output<typeof officeFieldsSchema>;
export type NewOffice = z.output<typeof newOfficeSchema>;
export type OfficeChanges = z.output<typeof officeChangesSchema>;
export type OfficeQuery = z.output<typeof officeQuerySchema>;
