import { z } from 'zod';
import { decodeCursor } from '../database/paging.ts';
import {
  CODE_LENGTH,
  NAME_LENGTH,
  NOTE_LENGTH,
  PHONE_PATTERN,
  SEARCH_LENGTH,
  type LengthLimit,
} from '../domain/limits.ts';
import { countCharacters, normalizeCode, normalizeText } from '../domain/text.ts';

/** Normalized user text whose length is counted in code points. */
export function createTextSchema({ min, max }: LengthLimit, normalize = normalizeText): z.ZodString {
  return z
    .string()
    .overwrite(normalize)
    .check(({ value: input, issues }) => {
      const characterCount = countCharacters(input);
      if (characterCount < min) issues.push({ code: 'too_small', origin: 'string', minimum: min, input });
      if (characterCount > max) issues.push({ code: 'too_big', origin: 'string', maximum: max, input });
    })
    .meta({ minLength: min, maxLength: max });
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const nameSchema = createTextSchema(NAME_LENGTH);
export const noteSchema = createTextSchema(NOTE_LENGTH);
export const codeSchema = createTextSchema(CODE_LENGTH, normalizeCode);
export const searchSchema = createTextSchema(SEARCH_LENGTH);
export const phoneSchema = z.string().overwrite(normalizeCode).regex(PHONE_PATTERN);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

// The bound keeps date arithmetic within four-digit years.
function hasSupportedYear(text: string): boolean {
  return /^(19|2\d)\d\d-/.test(text);
}

export const dateSchema = z.iso.date({ abort: true }).refine(hasSupportedYear);

export const yearSchema = z.int().min(1900).max(2999);
export const yearQuerySchema = z.object({
  year: z.coerce.number().pipe(yearSchema).optional().meta({ description: 'Defaults to the current year.' }),
});

/** Accepts any UTC offset and yields UTC with milliseconds, the form that the database compares as text. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(hasSupportedYear, { abort: true })
  .overwrite((instant) => new Date(instant).toISOString());

/** A boolean in a query string. */
export const flagSchema = z.preprocess(
  (value) => (value === 'true' || value === '' ? true : value === 'false' ? false : value),
  z.boolean(),
);

/** The fields of every write that the app can queue. */
export const queuedWriteSchema = z.object({ clientId: idSchema, capturedAt: instantSchema.optional() });

export const pageQuerySchema = z.object({
  cursor: z.string().refine(decodeCursor).transform(decodeCursor).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(25),
});

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const emptySchema = z.object({});
