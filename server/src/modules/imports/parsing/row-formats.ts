import type { IMPORT_COLUMNS, ImportKind } from '../../../domain/imports.ts';
import { toNameKey } from '../../../domain/text.ts';
import { codeSchema, latitudeSchema, longitudeSchema, nameSchema, phoneSchema } from '../../../http/fields.ts';
import { userFieldsSchema } from '../../users/schemas.ts';
import { readCode, readText } from './cells.ts';
import { readDate, readEndInstant, readStartInstant } from './dates.ts';
import { readNumber } from './numbers.ts';
import { createReader, type CellReader } from './readers.ts';
import { readRoles } from './roles.ts';

type Columns = typeof IMPORT_COLUMNS;

const name = createReader(readText, nameSchema);
const code = createReader(readCode, codeSchema);
const phone = createReader((cell) => readCode(cell).replace(/[()]/g, ''), phoneSchema);
const lat = createReader((cell) => readNumber(cell, /°? ?N?$/), latitudeSchema);
const lng = createReader((cell) => readNumber(cell, /°? ?E?$/), longitudeSchema);

export const CELL_READERS = {
  offices: { name, district: name, phone, lat, lng },
  checkposts: { name, district: name, office: name, lat, lng },
  vehicles: { regNo: code, type: name, office: name },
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
  'leave-balances': { employeeCode: code, leaveType: name, year: name, quota: name, used: name },
  passes: {
    passNo: code,
    issuedAt: readStartInstant,
    validUntil: readEndInstant,
    mineral: name,
    quantityTonnes: name,
    vehicleRegNo: code,
    origin: name,
    destination: name,
    status: name,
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
  return toNameKey(field && String(value ?? ''));
}
