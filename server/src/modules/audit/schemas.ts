import { z } from 'zod';
import { dateSchema, idSchema, pageQuerySchema } from '../../http/fields.ts';
import { AUDIT_ACTIONS } from './actions.ts';

const actionSchema = z.enum(AUDIT_ACTIONS).meta({ id: 'AuditAction' });
const valueSchema = z.union([z.string(), z.number(), z.boolean(), z.array(z.string())]).nullable();

const detailSchema = z
  .object({
    field: z.string(),
    previousValue: valueSchema.optional().meta({ description: 'Present when the event changed the field.' }),
    value: valueSchema,
  })
  .meta({ id: 'AuditDetail', description: 'A field that refers to a record holds its name instead of its id.' });

export const auditEventSchema = z
  .object({
    id: z.string(),
    action: actionSchema,
    actorId: z.string().nullable().meta({ description: 'Null for a sign-in, a command and the pass-issuing system.' }),
    actorName: z.string().nullable(),
    targetId: z.string().nullable(),
    targetLabel: z.string(),
    accountHolderName: z.string().nullable().meta({ description: 'Set when the target is the account of a user.' }),
    details: z.array(detailSchema),
    at: z.string(),
  })
  .meta({ id: 'AuditEvent' });

export const auditQuerySchema = pageQuerySchema.extend({
  action: actionSchema.optional(),
  userId: idSchema.optional().meta({ description: 'Events by this user, or about their profile or account.' }),
  to: dateSchema.optional().meta({ description: 'The last local date to include.' }),
});

export type AuditEvent = z.output<typeof auditEventSchema>;
export type AuditDetail = z.output<typeof detailSchema>;
export type AuditQuery = z.output<typeof auditQuerySchema>;
