import type { IMPORT_COLUMNS, ImportKind } from '../../../domain/imports.ts';
import { toRegistrationKey } from '../../../domain/registrations.ts';
import { toNameKey } from '../../../domain/text.ts';
import {
  codeSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  phoneSchema,
  yearSchema,
} from '../../../http/fields.ts';
import { locationNameSchema, quantitySchema } from '../../etp/pass-schemas.ts';
import { dayCountSchema } from '../../leave-types/schemas.ts';
import { userFieldsSchema } from '../../users/schemas.ts';
import { vehicleFieldsSchema } from '../../vehicles/schemas.ts';
import { readCode, readText } from './cells.ts';
import { readPassStatus, readRoles } from './choices.ts';
import { readDate, readEndInstant, readStartInstant } from './dates.ts';
import { readNumber } from './numbers.ts';
import { createReader, type CellReader } from './readers.ts';

type Columns = typeof IMPORT_COLUMNS;

const name = createReader(readText, nameSchema);
const code = createReader(readCode, codeSchema);
const phone = createReader((cell) => readCode(cell).replace(/[()]/g, ''), phoneSchema);
const lat = createReader((cell) => readNumber(cell, /°? ?N?$/), latitudeSchema);
const lng = createReader((cell) => readNumber(cell, /°? ?E?$/), longitudeSchema);
const dayCount = createReader((cell) => readNumber(cell, /(?:DAYS?|दिन)$/), dayCountSchema);
const locationName = createReader(readText, locationNameSchema);

export const CELL_READERS = {
  offices: { name, district: name, phone, lat, lng },
  checkposts: { name, district: name, office: name, lat, lng },
  vehicles: { regNo: createReader(readCode, vehicleFieldsSchema.shape.regNo), type: name, office: name },
  users: {
    employeeCode: code,
    fullName: name,
    roles: createReader(readRoles, userFieldsSchema.shape.roles),
    office: name,
    phone,
    checkpost: name,
    vehicle: code,
    approver: code,
  },
  holidays: { date: readDate, name, office: name },
  'leave-balances': {
    employeeCode: code,
    leaveType: name,
    year: createReader((cell) => readNumber(cell), yearSchema),
    quota: dayCount,
    used: dayCount,
  },
  passes: {
    passNo: code,
    issuedAt: readStartInstant,
    validUntil: readEndInstant,
    mineral: name,
    quantityTonnes: createReader((cell) => readNumber(cell, /(?:M?T|TON(?:NE)?S?|टन)\.?$/), quantitySchema),
    vehicleRegNo: code,
    origin: locationName,
    destination: locationName,
    status: readPassStatus,
  },
} satisfies { [Kind in ImportKind]: Record<keyof Columns[Kind], CellReader<unknown>> };

type ValueOf<Kind extends ImportKind, Field> = Field extends keyof (typeof CELL_READERS)[Kind]
  ? (typeof CELL_READERS)[Kind][Field] extends CellReader<infer Value>
    ? Value
    : never
  : never;

/** In an optional column, a blank cell is null and an absent column is undefined. */
export type RowValues<Kind extends ImportKind> = {
  [Field in keyof Columns[Kind]]:
    ValueOf<Kind, Field> | (Columns[Kind][Field] extends { isOptional: boolean } ? null | undefined : never);
};

/** Returns the form in which the database compares values of `field`. */
export function toComparisonKey(field: string, value: unknown): string {
  const text = String(value ?? '');
  return field === 'regNo' ? toRegistrationKey(text) : toNameKey(text);
}
