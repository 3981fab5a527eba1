import type { Actor, OperationContext, RequestContext } from '../../context.ts';
import { ProblemError, requireRecord } from '../../http/problems.ts';
import { hasPermission, isOfficeInScope } from '../auth/permissions.ts';
import { findVehicle, type VehicleRecord } from './queries.ts';
import type { VehicleAction } from './schemas.ts';

export function isDriverOf(user: Actor, vehicleId: string): boolean {
  return hasPermission(user, 'vehicle.drive') && user.vehicleId === vehicleId;
}

export function isFleetManagerOf(user: Actor, officeId: string): boolean {
  return hasPermission(user, 'fleet.manage') && isOfficeInScope(user, officeId);
}

export function getVehicleRecord(context: OperationContext, id: string): VehicleRecord {
  return requireRecord(findVehicle(context.database, id), 'Vehicle', id);
}

export function getVisibleVehicle(context: RequestContext, id: string): VehicleRecord {
  const vehicle = getVehicleRecord(context, id);
  if (!isDriverOf(context.user, id) && !isFleetManagerOf(context.user, vehicle.officeId)) {
    throw new ProblemError('FORBIDDEN', `Vehicle ${id} is outside the caller's scope.`);
  }
  return vehicle;
}

export function getOwnVehicle(context: RequestContext, id: string): VehicleRecord {
  const vehicle = getVehicleRecord(context, id);
  if (!isDriverOf(context.user, id)) throw new ProblemError('FORBIDDEN', `The caller does not drive vehicle ${id}.`);
  return vehicle;
}

export function listVehicleActions(user: Actor, { id, officeId, status }: VehicleRecord): VehicleAction[] {
  const actions: VehicleAction[] = [];
  if (isDriverOf(user, id) && (status === 'Available' || status === 'OnDuty')) actions.push('changeStatus');
  if (isDriverOf(user, id) && status !== 'BrokenDown') actions.push('report');
  if (isFleetManagerOf(user, officeId) && status === 'UnderRepair') actions.push('release');
  return actions;
}
