import type { OperationContext, RequestContext } from '../../context.ts';
import { mapPage, type Page } from '../../database/paging.ts';
import { assertUnique, ProblemError } from '../../http/problems.ts';
import { describeChanges, recordAuditEvent } from '../audit/service.ts';
import { assertActiveOffice } from '../offices/service.ts';
import { writeOnce, type Creation } from '../replay/service.ts';
import { updateUser } from '../users/service.ts';
import { getVehicleRecord } from './access.ts';
import { publishVehicleUpdate } from './changes.ts';
import { findVehicleByRegNo, selectVehiclePage, upsertVehicle, type VehicleRecord } from './queries.ts';
import {
  adminVehicleSchema,
  type AdminVehicle,
  type AdminVehicleQuery,
  type NewVehicle,
  type VehicleChanges,
  type VehicleFields,
} from './schemas.ts';

/** Drops the position and the open report, which the admin role does not grant. */
function toAdminVehicle(vehicle: VehicleRecord): AdminVehicle {
  return adminVehicleSchema.parse(vehicle);
}

/** Call inside a transaction. */
export function addVehicle(context: OperationContext, id: string, fields: VehicleFields): void {
  assertUnique('regNo', fields.regNo, id, findVehicleByRegNo(context.database, fields.regNo));
  assertActiveOffice(context, fields.officeId);
  upsertVehicle(context.database, { ...fields, id, active: true, updatedAt: context.now });
  recordAuditEvent(context, { action: 'vehicle.created', targetId: id, targetLabel: fields.regNo });
}

export function getAdminVehicle(context: OperationContext, id: string): AdminVehicle {
  return toAdminVehicle(getVehicleRecord(context, id));
}

export function listAdminVehicles(context: RequestContext, query: AdminVehicleQuery): Page<AdminVehicle> {
  return mapPage(selectVehiclePage(context.database, query, 'reg_no_key'), toAdminVehicle);
}

export function createVehicle(context: RequestContext, input: NewVehicle): Creation<AdminVehicle> {
  return writeOnce(context, {
    operation: 'createVehicle',
    input,
    write() {
      addVehicle(context, input.clientId, input);
      publishVehicleUpdate(context, getVehicleRecord(context, input.clientId));
    },
    load: () => getAdminVehicle(context, input.clientId),
  });
}

export function updateVehicle(context: OperationContext, id: string, changes: VehicleChanges): AdminVehicle {
  return context.database.runInTransaction(() => {
    const currentVehicle = getVehicleRecord(context, id);
    const vehicle = { ...currentVehicle, ...changes, updatedAt: context.now };
    const isTransfer = vehicle.officeId !== currentVehicle.officeId;
    assertUnique('regNo', vehicle.regNo, id, findVehicleByRegNo(context.database, vehicle.regNo));
    if (isTransfer) assertActiveOffice(context, vehicle.officeId);
    if (vehicle.openBreakdown && (isTransfer || !vehicle.active)) {
      throw new ProblemError('VEHICLE_HAS_OPEN_BREAKDOWN', `Vehicle ${vehicle.regNo} has an open breakdown report.`);
    }
    upsertVehicle(context.database, vehicle);
    if (!vehicle.active && vehicle.driverId) updateUser(context, vehicle.driverId, { vehicleId: null });
    const details = describeChanges<VehicleRecord>(currentVehicle, changes);
    recordAuditEvent(context, { action: 'vehicle.updated', targetId: id, targetLabel: vehicle.regNo, details });
    publishVehicleUpdate(context, vehicle);
    return getAdminVehicle(context, id);
  });
}
