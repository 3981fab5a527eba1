import { z } from 'zod';
import { PASSWORD_LENGTH } from '../../domain/limits.ts';
import { codeSchema, createTextSchema } from '../../http/fields.ts';

// Passwords are trimmed like other text, because phone keyboards and pasting add trailing spaces.
const existingPasswordSchema = createTextSchema({ min: 1, max: PASSWORD_LENGTH.max });

export const credentialsSchema = z.object({ login: codeSchema, password: existingPasswordSchema });
export const passwordChangeSchema = z.object({
  currentPassword: existingPasswordSchema,
  newPassword: createTextSchema(PASSWORD_LENGTH),
});
export const refreshRequestSchema = z.object({ refreshToken: z.string().max(200) });
export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() }).meta({ id: 'Tokens' });

export type Credentials = z.output<typeof credentialsSchema>;
export type PasswordChange = z.output<typeof passwordChangeSchema>;
export type Tokens = z.output<typeof tokensSchema>;
