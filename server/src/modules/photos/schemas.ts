import { z } from 'zod';
import { idSchema } from '../../http/fields.ts';

const recordTypeSchema = z.enum(['breakdown', 'grievance', 'inspection']).meta({ id: 'PhotoRecordType' });

export const newPhotoSchema = z.object({ clientId: idSchema, recordType: recordTypeSchema, recordId: idSchema });
export const photoSchema = z
  .object({ id: z.string(), url: z.string().meta({ description: 'Relative to the server address.' }) })
  .meta({ id: 'Photo' });
export const photoQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });

export type PhotoRecordType = z.output<typeof recordTypeSchema>;
export type NewPhoto = z.output<typeof newPhotoSchema>;
export type Photo = z.output<typeof photoSchema>;
export type PhotoSize = z.output<typeof photoQuerySchema>['size'];
