import { z } from 'zod';
import {
  codeSchema,
  flagSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  phoneSchema,
  searchSchema,
} from '../../http/fields.ts';
import { PERMISSIONS, ROLES } from '../auth/permissions.ts';

const roleSchema = z.enum(ROLES).meta({ id: 'Role' });

export const userSchema = z
  .object({
    id: z.string(),
    authSubject: z.string(),
    employeeCode: z.string(),
    fullName: z.string(),
    phone: z.string().nullable(),
    roles: z.array(roleSchema),
    hasStatewideScope: z.boolean(),
    officeId: z.string(),
    officeName: z.string(),
    checkpostId: z.string().nullable(),
    checkpostName: z.string().nullable(),
    vehicleId: z.string().nullable(),
    vehicleRegNo: z.string().nullable(),
    approverId: z.string().nullable(),
    approverName: z.string().nullable(),
    active: z.boolean(),
    lastSignedInAt: z.string().nullable(),
  })
  .meta({ id: 'User' });

export const profileSchema = userSchema
  .extend({
    permissions: z.array(z.enum(PERMISSIONS).meta({ id: 'Permission' })),
    mustChangePassword: z.boolean(),
    officeDistrict: z.string(),
    officePhone: z.string().nullable(),
    canRaiseConfidentialGrievance: z.boolean(),
    utcOffsetMinutes: z.number().meta({ description: "The current offset of the directorate's time zone." }),
  })
  .meta({ id: 'Profile' });

export const createdUserSchema = userSchema
  .extend({
    temporaryPassword: z
      .string()
      .nullable()
      .meta({ description: 'Null in a replay, and when the login already has a password.' }),
  })
  .meta({ id: 'CreatedUser' });

export const temporaryPasswordSchema = z.object({ temporaryPassword: z.string() });

/** What a colleague may see of an official when choosing one. */
export const officialSchema = z
  .object({ id: z.string(), fullName: z.string(), employeeCode: z.string(), officeName: z.string() })
  .meta({ id: 'Official' });

export const userFieldsSchema = z.object({
  employeeCode: codeSchema,
  fullName: nameSchema,
  phone: phoneSchema.nullish(),
  roles: z
    .array(roleSchema)
    .min(1)
    .overwrite((roles) => ROLES.filter((role) => roles.includes(role))),
  hasStatewideScope: z.boolean().optional(),
  officeId: idSchema,
  checkpostId: idSchema.nullish(),
  vehicleId: idSchema.nullish(),
  approverId: idSchema.nullish(),
});
export const newUserSchema = userFieldsSchema.extend({ clientId: idSchema });
export const userChangesSchema = userFieldsSchema
  .extend({
    active: z.boolean(),
    successorId: idSchema.meta({
      description: "The official who takes over the user's open work and reporting staff.",
    }),
  })
  .partial();
export const openWorkSchema = z.object({ hasOpenWork: z.boolean() });
export const userQuerySchema = pageQuerySchema.extend({
  search: searchSchema.optional(),
  role: roleSchema.optional(),
  officeId: idSchema.optional(),
  active: flagSchema.optional(),
  missing: z.enum(['approver', 'password']).optional().meta({ description: 'Active users who lack this.' }),
});

export type User = z.output<typeof userSchema>;
export type Profile = z.output<typeof profileSchema>;
export type CreatedUser = z.output<typeof createdUserSchema>;
export type Official = z.output<typeof officialSchema>;
export type UserFields = z.output<typeof userFieldsSchema>;
export type NewUser = z.output<typeof newUserSchema>;
export type UserChanges = z.output<typeof userChangesSchema>;
export type UserQuery = z.output<typeof userQuerySchema>;
