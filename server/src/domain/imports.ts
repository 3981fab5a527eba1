/** In the order in which a new installation needs them: each kind refers only to earlier ones. */
export const IMPORT_KINDS = [
  'offices',
  'checkposts',
  'vehicles',
  'users',
  'holidays',
  'leave-balances',
  'passes',
] as const;

export type ImportKind = (typeof IMPORT_KINDS)[number];

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 200_000;

export interface ImportColumn {
  /** The heading in templates and row errors. */
  header: string;
  example: string;
  /** The key columns together identify the record that a row creates or updates. */
  isKey?: boolean;
  isOptional?: boolean;
}

const office = { header: 'Office', example: 'District Mining Office, Katni' };
const district = { header: 'District', example: 'Katni' };
const phone = { header: 'Phone', example: '07622 220145', isOptional: true };
const lat = { header: 'Lat', example: '23.8343', isOptional: true };
const lng = { header: 'Lng', example: '80.3894', isOptional: true };
const employeeCode = { header: 'Employee code', example: 'DGM-1042', isKey: true };

export const IMPORT_COLUMNS = {
  offices: { name: { header: 'Name', example: office.example, isKey: true }, district, phone, lat, lng },
  checkposts: { name: { header: 'Name', example: 'Barhi Naka', isKey: true }, district, office, lat, lng },
  vehicles: {
    regNo: { header: 'Reg no', example: 'MP 21 CA 4410', isKey: true },
    type: { header: 'Type', example: 'Jeep' },
    office,
  },
  users: {
    employeeCode,
    fullName: { header: 'Full name', example: 'Asha Verma' },
    roles: { header: 'Roles', example: 'employee, official' },
    office,
    phone,
    checkpost: { header: 'Checkpost', example: 'Barhi Naka', isOptional: true },
    vehicle: { header: 'Vehicle', example: 'MP 21 CA 4410', isOptional: true },
    approver: { header: 'Approver code', example: 'DGM-0007', isOptional: true },
  },
  holidays: {
    date: { header: 'Date', example: '26/01/2027', isKey: true },
    name: { header: 'Name', example: 'Republic Day', isKey: true },
    office: { ...office, isKey: true, isOptional: true },
  },
  'leave-balances': {
    employeeCode,
    leaveType: { header: 'Leave type', example: 'Casual leave', isKey: true },
    year: { header: 'Year', example: '2027', isKey: true },
    quota: { header: 'Quota', example: '13' },
    used: { header: 'Used', example: '2.5', isOptional: true },
  },
  passes: {
    passNo: { header: 'Pass no', example: '1912027011000012345', isKey: true },
    issuedAt: { header: 'Issued at', example: '26/01/2027 09:30' },
    validUntil: { header: 'Valid until', example: '26/01/2027 21:30' },
    mineral: { header: 'Mineral', example: 'Sand' },
    quantityTonnes: { header: 'Quantity tonnes', example: '20.4' },
    vehicleRegNo: { header: 'Vehicle reg no', example: 'MP 20 HB 3456' },
    origin: { header: 'Origin', example: 'Barhi quarry' },
    destination: { header: 'Destination', example: 'Jabalpur' },
    status: { header: 'Status', example: 'Active', isOptional: true },
  },
} satisfies Record<ImportKind, Record<string, ImportColumn>>;

export function getImportColumns(kind: ImportKind): Record<string, ImportColumn> {
  return IMPORT_COLUMNS[kind];
}

/** What storing a record by its key did, or would do. */
export type UpsertOutcome = 'created' | 'updated' | 'unchanged';
