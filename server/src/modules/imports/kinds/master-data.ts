import { randomUUID } from 'node:crypto';
import { findCheckpostByName } from '../../checkposts/queries.ts';
import { addCheckpost, updateCheckpost } from '../../checkposts/service.ts';
import { findOfficeByName } from '../../offices/queries.ts';
import { ensureOffice, updateOffice } from '../../offices/service.ts';
import { addVehicle, updateVehicle } from '../../vehicles/admin-service.ts';
import { findVehicleByRegNo } from '../../vehicles/queries.ts';
import { requireOfficeId, updateIfChanged } from './records.ts';
import type { Importer } from './types.ts';

export const officeImporter: Importer<'offices'> = {
  applyRow(context, { name, ...fields }) {
    const office = findOfficeByName(context.database, name);
    if (office) return updateIfChanged(office, fields, (changes) => updateOffice(context, office.id, changes));
    ensureOffice(context, { name, ...fields });
    return 'created';
  },
};

export const checkpostImporter: Importer<'checkposts'> = {
  applyRow(context, { name, office, ...values }) {
    const checkpost = findCheckpostByName(context.database, name);
    const fields = { ...values, officeId: requireOfficeId(context, office, checkpost?.officeId) };
    if (checkpost) {
      return updateIfChanged(checkpost, fields, (changes) => updateCheckpost(context, checkpost.id, changes));
    }
    addCheckpost(context, randomUUID(), { name, ...fields });
    return 'created';
  },
};

export const vehicleImporter: Importer<'vehicles'> = {
  applyRow(context, { regNo, type, office }) {
    const vehicle = findVehicleByRegNo(context.database, regNo);
    const fields = { type, officeId: requireOfficeId(context, office, vehicle?.officeId) };
    if (vehicle) return updateIfChanged(vehicle, fields, (changes) => updateVehicle(context, vehicle.id, changes));
    addVehicle(context, randomUUID(), { regNo, ...fields });
    return 'created';
  },
};
