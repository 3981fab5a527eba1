// The fields that offices and checkposts have in common.
import { z } from 'zod';
import {
  flagSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  pageQuerySchema,
  searchSchema,
} from '../../http/fields.ts';

export const locationSchema = z.object({
  id: z.string(),
  name: z.string(),
  district: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  active: z.boolean(),
});

export const locationFieldsSchema = z.object({
  name: nameSchema,
  district: nameSchema,
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
});

export const locationQuerySchema = pageQuerySchema.extend({
  search: searchSchema.optional(),
  active: flagSchema.optional(),
});
