import { z } from 'zod';
import { idSchema, phoneSchema } from '../../http/fields.ts';
import { locationFieldsSchema, locationSchema, type locationQuerySchema } from './location-schemas.ts';

export const officeSchema = locationSchema.extend({ phone: z.string().nullable() }).meta({ id: 'Office' });

const officeFieldsSchema = locationFieldsSchema.extend({ phone: phoneSchema.nullish() });
export const newOfficeSchema = officeFieldsSchema.extend({ clientId: idSchema });
export const officeChangesSchema = officeFieldsSchema.extend({ active: z.boolean() }).partial();

export type Office = z.output<typeof officeSchema>;
export type OfficeFields = z.output<typeof officeFieldsSchema>;
export type NewOffice = z.output<typeof newOfficeSchema>;
export type OfficeChanges = z.output<typeof officeChangesSchema>;
export type OfficeQuery = z.output<typeof locationQuerySchema>;
