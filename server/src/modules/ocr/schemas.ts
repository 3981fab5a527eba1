import { z } from 'zod';

export const passReadingSchema = z
  .object({
    text: z.string(),
    passNoCandidates: z.array(z.string()).meta({ description: 'Best first. The operator must confirm one.' }),
  })
  .meta({ id: 'PassReading' });

export type PassReading = z.output<typeof passReadingSchema>;
