import { z } from 'zod';
import { dateSchema, idSchema, nameSchema } from '../../http/fields.ts';

export const holidaySchema = z
  .object({
    id: z.string(),
    date: z.string(),
    name: z.string(),
    officeId: z.string().nullable().meta({ description: 'Null for a state-wide holiday.' }),
    officeName: z.string().nullable(),
    active: z.boolean().meta({ description: 'False once the holiday is withdrawn.' }),
  })
  .meta({ id: 'Holiday' });

const holidayFieldsSchema = z.object({ date: dateSchema, name: nameSchema, officeId: idSchema.nullish() });
export const newHolidaySchema = holidayFieldsSchema.extend({ clientId: idSchema });
export const holidayChangesSchema = holidayFieldsSchema.extend({ active: z.boolean() }).partial();

export type Holiday = z.output<typeof holidaySchema>;
export type HolidayFields = z.output<typeof holidayFieldsSchema>;
export type NewHoliday = z.output<typeof newHolidaySchema>;
export type HolidayChanges = z.output<typeof holidayChangesSchema>;
