import { z } from 'zod';
import { idSchema, nameSchema } from '../../http/fields.ts';

export const apiKeySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    keyPrefix: z.string().meta({ description: 'The first characters of the key, by which to recognize it.' }),
    createdAt: z.string(),
    lastUsedAt: z.string().nullable(),
    revokedAt: z.string().nullable(),
    active: z.boolean(),
  })
  .meta({ id: 'ApiKey' });

export const createdApiKeySchema = apiKeySchema
  .extend({ key: z.string().nullable().meta({ description: 'Returned once: null in a replay.' }) })
  .meta({ id: 'CreatedApiKey' });

export const newApiKeySchema = z.object({ clientId: idSchema, name: nameSchema });
export const apiKeyChangesSchema = z.object({
  name: nameSchema.optional(),
  active: z.literal(false).optional().meta({ description: 'Revokes the key. A revocation is final.' }),
});

export type ApiKey = z.output<typeof apiKeySchema>;
export type CreatedApiKey = z.output<typeof createdApiKeySchema>;
export type NewApiKey = z.output<typeof newApiKeySchema>;
export type ApiKeyChanges = z.output<typeof apiKeyChangesSchema>;
