import { z } from 'zod';

export const liveEventSchema = z
  .object({
    type: z.enum([
      'notification.created',
      'verification.updated',
      'grievance.updated',
      'leave.updated',
      'breakdown.updated',
      'vehicle.updated',
      'inspection.updated',
    ]),
    id: z.string(),
    status: z.string(),
  })
  .meta({ id: 'LiveEvent', description: 'A message on the `/live` WebSocket.' });

export type LiveEvent = z.output<typeof liveEventSchema>;
