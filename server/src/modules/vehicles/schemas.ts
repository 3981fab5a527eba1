import { z } from 'zod';
import { toRegistrationKey } from '../../domain/registrations.ts';
import {
  codeSchema,
  flagSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  pageQuerySchema,
  searchSchema,
} from '../../http/fields.ts';
import { breakdownStatusSchema, issueTypeSchema } from '../breakdowns/schemas.ts';

const statusSchema = z.enum(['Available', 'OnDuty', 'BrokenDown', 'UnderRepair']).meta({ id: 'VehicleStatus' });
const actionSchema = z.enum(['changeStatus', 'report', 'release']).meta({ id: 'VehicleAction' });

const openBreakdownSchema = z
  .object({
    id: z.string(),
    status: breakdownStatusSchema,
    issueType: issueTypeSchema,
    etaNote: z.string().nullable(),
  })
  .meta({ id: 'OpenBreakdown' });

export const vehicleSchema = z
  .object({
    id: z.string(),
    regNo: z.string(),
    type: z.string(),
    officeId: z.string(),
    officeName: z.string(),
    officeLat: z.number().nullable(),
    officeLng: z.number().nullable(),
    driverId: z.string().nullable(),
    driverName: z.string().nullable(),
    driverPhone: z.string().nullable(),
    status: statusSchema,
    statusChangedAt: z.string().nullable(),
    lastLat: z.number().nullable(),
    lastLng: z.number().nullable(),
    positionAt: z.string().nullable(),
    lastOdometer: z.int().nullable(),
    openBreakdown: openBreakdownSchema.nullable(),
    updatedAt: z.string(),
    active: z.boolean(),
    allowedActions: z.array(actionSchema),
  })
  .meta({ id: 'Vehicle' });

export const adminVehicleSchema = vehicleSchema
  .pick({
    id: true,
    regNo: true,
    type: true,
    officeId: true,
    officeName: true,
    driverId: true,
    driverName: true,
    status: true,
    active: true,
  })
  .meta({ id: 'AdminVehicle' });

const landmarkSchema = z
  .object({ id: z.string(), kind: z.enum(['office', 'checkpost']), name: z.string(), lat: z.number(), lng: z.number() })
  .meta({ id: 'Landmark' });

export const fleetBoardSchema = z
  .object({
    counts: z.object({ Available: z.int(), OnDuty: z.int(), BrokenDown: z.int(), UnderRepair: z.int() }),
    landmarks: z.array(landmarkSchema).meta({ description: 'One office with its checkposts, or every office.' }),
  })
  .meta({ id: 'FleetBoard' });

export const vehicleQuerySchema = pageQuerySchema.extend({
  status: statusSchema.optional(),
  officeId: idSchema.optional(),
  search: searchSchema.optional(),
});
export const adminVehicleQuerySchema = vehicleQuerySchema.extend({ active: flagSchema.optional() });

export const positionSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export const dutyChangeSchema = z.object({
  status: z.enum(['Available', 'OnDuty']),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
});

export const vehicleFieldsSchema = z.object({
  regNo: codeSchema.refine((regNo) => regNo === '' || toRegistrationKey(regNo) !== ''),
  type: nameSchema,
  officeId: idSchema,
});
export const newVehicleSchema = vehicleFieldsSchema.extend({ clientId: idSchema });
export const vehicleChangesSchema = vehicleFieldsSchema.extend({ active: z.boolean() }).partial();

export type VehicleStatus = z.output<typeof statusSchema>;
export type VehicleAction = z.output<typeof actionSchema>;
export type Vehicle = z.output<typeof vehicleSchema>;
export type AdminVehicle = z.output<typeof adminVehicleSchema>;
export type Landmark = z.output<typeof landmarkSchema>;
export type FleetBoard = z.output<typeof fleetBoardSchema>;
export type VehicleQuery = z.output<typeof vehicleQuerySchema>;
export type AdminVehicleQuery = z.output<typeof adminVehicleQuerySchema>;
export type DutyChange = z.output<typeof dutyChangeSchema>;
export type VehicleFields = z.output<typeof vehicleFieldsSchema>;
export type NewVehicle = z.output<typeof newVehicleSchema>;
export type VehicleChanges = z.output<typeof vehicleChangesSchema>;
