import { randomUUID } from 'node:crypto';
import type { OperationContext, RequestContext } from '../../context.ts';
import { mapPage, type Page } from '../../database/paging.ts';
import { createFieldProblem, ProblemError } from '../../http/problems.ts';
import { describeChanges, recordAuditEvent } from '../audit/service.ts';
import { assertActiveOffice } from '../offices/service.ts';
import { writeOnce, type Creation } from '../replay/service.ts';
import { updateUser } from '../users/service.ts';
import { getVehicleRecord } from './access.ts';
import { publishVehicleUpdate } from './changes.ts';
import { findVehicleByRegNo, saveVehicle, selectVehiclePage, type VehicleRecord } from './queries.ts';
import {
  adminVehicleSchema,
  type AdminVehicle,
  type AdminVehicleQuery,
  type NewVehicle,
  type VehicleChanges,
  type VehicleFields,
} from './schemas.ts';
import type { UpsertOutcome } from '../../domain/imports.ts';

/** Drops the position and the open report, which the admin role does not grant. */
function toAdminVehicle(vehicle: VehicleRecord): AdminVehicle {
  return adminVehicleSchema.parse(vehicle);
}

function assertRegNoAvailable(context: OperationContext, vehicleId: string, regNo: string): void {
  const existingVehicle = findVehicleByRegNo(context.database, regNo);
  if (existingVehicle && existingVehicle.id !== vehicleId) {
    throw createFieldProblem('regNo', 'ALREADY_EXISTS', `A vehicle with regNo "${regNo}" already exists.`);
  }
}

/** Call inside a transaction. */
export function addVehicle(context: OperationContext, id: string, fields: VehicleFields): void {
  assertRegNoAvailable(context, id, fields.regNo);
  assertActiveOffice(context, fields.officeId);
  saveVehicle(context.database, { ...fields, id, active: true, updatedAt: context.now });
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
    assertRegNoAvailable(context, id, vehicle.regNo);
    if (isTransfer) assertActiveOffice(context, vehicle.officeId);
    if (vehicle.openBreakdown && (isTransfer || !vehicle.active)) {
      throw new ProblemError('VEHICLE_HAS_OPEN_BREAKDOWN', `Vehicle ${vehicle.regNo} has an open breakdown report.`);
    }
    saveVehicle(context.database, vehicle);
    if (!vehicle.active && vehicle.driverId) updateUser(context, vehicle.driverId, { vehicleId: null });
    const details = describeChanges<VehicleRecord>(currentVehicle, changes);
    recordAuditEvent(context, { action: 'vehicle.updated', targetId: id, targetLabel: vehicle.regNo, details });
    publishVehicleUpdate(context, vehicle);
    return getAdminVehicle(context, id);
  });
}

/** Creates or updates the vehicle with this registration. Call inside a transaction. */
export function upsertVehicle(context: OperationContext, fields: VehicleFields): UpsertOutcome {
  const vehicle = findVehicleByRegNo(context.database, fields.regNo);
  if (!vehicle) {
    addVehicle(context, randomUUID(), fields);
    return 'created';
  }
  if (Object.keys(describeChanges<VehicleFields>(vehicle, fields)).length === 0) return 'unchanged';
  updateVehicle(context, vehicle.id, fields);
  return 'updated';
}
