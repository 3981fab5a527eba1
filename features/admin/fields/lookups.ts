import type { Endpoint } from '@/services/api/endpoints';
import { api, type AdminVehicle, type Checkpost, type Office, type User } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import type { RecordKind } from '../recordKinds';

export interface LookupOption {
  id: string;
  name: string;
  detail?: string;
}

/** A list on the server from which one record is chosen by searching. */
export interface Lookup<Item = unknown> {
  kind: RecordKind;
  endpoint: Endpoint<{ search?: string }, { items: Item[]; nextCursor: string | null }>;
  filter: object;
  toOption(item: Item): LookupOption;
}

export const OFFICE_LOOKUP: Lookup<Office> = {
  kind: 'offices',
  endpoint: api.endpoints.listOffices,
  filter: { active: true },
  toOption: ({ id, name, district }) => ({ id, name, detail: district }),
};

export const CHECKPOST_LOOKUP: Lookup<Checkpost> = {
  kind: 'checkposts',
  endpoint: api.endpoints.listCheckposts,
  filter: { active: true },
  toOption: ({ id, name, officeName }) => ({ id, name, detail: officeName }),
};

export const VEHICLE_LOOKUP: Lookup<AdminVehicle> = {
  kind: 'vehicles',
  endpoint: api.endpoints.listAdminVehicles,
  filter: { active: true },
  toOption: ({ id, regNo, type, driverName, officeName }) => ({
    id,
    name: regNo,
    detail: joinDetails(type, driverName, officeName),
  }),
};

export const USER_LOOKUP: Lookup<User> = {
  kind: 'users',
  endpoint: api.endpoints.listUsers,
  filter: {},
  toOption: ({ id, fullName, employeeCode, officeName }) => ({
    id,
    name: fullName,
    detail: joinDetails(employeeCode, officeName),
  }),
};

export const OFFICIAL_LOOKUP: Lookup<User> = { ...USER_LOOKUP, filter: { role: 'official', active: true } };
