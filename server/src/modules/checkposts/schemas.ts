import { z } from 'zod';
import { idSchema } from '../../http/fields.ts';
import { locationFieldsSchema, locationQuerySchema, locationSchema } from '../offices/location-schemas.ts';

export const checkpostSchema = locationSchema
  .extend({ officeId: z.string(), officeName: z.string() })
  .meta({ id: 'Checkpost' });

const checkpostFieldsSchema = locationFieldsSchema.extend({ officeId: idSchema });
export const newCheckpostSchema = checkpostFieldsSchema.extend({ clientId: idSchema });
export const checkpostChangesSchema = checkpostFieldsSchema.extend({ active: z.boolean() }).partial();
export const checkpostQuerySchema = locationQuerySchema.extend({ officeId: idSchema.optional() });

export type Checkpost = z.output<typeof checkpostSchema>;
export type CheckpostFields = z.output<typeof checkpostFieldsSchema>;
export type NewCheckpost = z.output<typeof newCheckpostSchema>;
export type CheckpostChanges = z.output<typeof checkpostChangesSchema>;
export type CheckpostQuery = z.output<typeof checkpostQuerySchema>;
