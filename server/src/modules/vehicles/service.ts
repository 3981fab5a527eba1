import type { RequestContext } from '../../context.ts';
import { mapPage, toSinglePage, type Page } from '../../database/paging.ts';
import { toCoordinates, type Coordinates } from '../../domain/geography.ts';
import { ProblemError } from '../../http/problems.ts';
import { recordAuditEvent } from '../audit/service.ts';
import { hasPermission, resolveOfficeFilter } from '../auth/permissions.ts';
import { notifyUsers } from '../notifications/service.ts';
import { listOfficeOfficialIds } from '../users/official-queries.ts';
import { getOwnVehicle, getVisibleVehicle, isFleetManagerOf, listVehicleActions } from './access.ts';
import { changeVehicleStatus, publishVehicleUpdate } from './changes.ts';
import {
  countVehiclesByStatus,
  listLandmarks,
  selectVehiclePage,
  updateVehiclePosition,
  type VehicleRecord,
} from './queries.ts';
import type { DutyChange, FleetBoard, Vehicle, VehicleAction, VehicleQuery } from './schemas.ts';

function toVehicle({ user }: RequestContext, vehicle: VehicleRecord): Vehicle {
  return { ...vehicle, allowedActions: listVehicleActions(user, vehicle) };
}

function assertStatusAllows({ user }: RequestContext, vehicle: VehicleRecord, action: VehicleAction): void {
  if (!listVehicleActions(user, vehicle).includes(action)) {
    throw new ProblemError('INVALID_STATE', `Cannot ${action} vehicle ${vehicle.id} in status ${vehicle.status}.`);
  }
}

export function getVehicle(context: RequestContext, id: string): Vehicle {
  return toVehicle(context, getVisibleVehicle(context, id));
}

export function listVehicles(context: RequestContext, query: VehicleQuery): Page<Vehicle> {
  const { database, user } = context;
  const isManager = hasPermission(user, 'fleet.manage');
  if (!isManager && !user.vehicleId) return toSinglePage([]);
  const scope = isManager
    ? { officeId: resolveOfficeFilter(user, query.officeId) }
    : { id: user.vehicleId ?? undefined };
  const page = selectVehiclePage(database, { ...query, ...scope, active: true }, 'board_key');
  return mapPage(page, (vehicle) => toVehicle(context, vehicle));
}

export function getFleetBoard({ database, user }: RequestContext): FleetBoard {
  const officeId = resolveOfficeFilter(user);
  return { counts: countVehiclesByStatus(database, officeId), landmarks: listLandmarks(database, officeId) };
}

export function changeDutyStatus(context: RequestContext, id: string, change: DutyChange): Vehicle {
  return context.database.runInTransaction(() => {
    const vehicle = getOwnVehicle(context, id);
    assertStatusAllows(context, vehicle, 'changeStatus');
    const position = toCoordinates(change);
    if (position) updateVehiclePosition(context.database, { ...position, id, at: context.now });
    if (vehicle.status === change.status) publishVehicleUpdate(context, vehicle);
    else changeVehicleStatus(context, id, change.status);
    return getVehicle(context, id);
  });
}

export function recordPosition(context: RequestContext, id: string, position: Coordinates): Vehicle {
  const vehicle = getOwnVehicle(context, id);
  updateVehiclePosition(context.database, { ...position, id, at: context.now });
  // A whole state sends several positions a second, and each event costs its recipient a fetch.
  publishVehicleUpdate(context, vehicle, listOfficeOfficialIds(context.database, vehicle.officeId));
  return getVehicle(context, id);
}

export function releaseVehicle(context: RequestContext, id: string): Vehicle {
  return context.database.runInTransaction(() => {
    const vehicle = getVisibleVehicle(context, id);
    const { regNo, driverId, officeId } = vehicle;
    if (!isFleetManagerOf(context.user, officeId)) {
      throw new ProblemError('FORBIDDEN', `Vehicle ${id} belongs to another office.`);
    }
    assertStatusAllows(context, vehicle, 'release');
    changeVehicleStatus(context, id, 'Available');
    recordAuditEvent(context, { action: 'vehicle.released', targetId: id, targetLabel: regNo });
    if (driverId) {
      notifyUsers(context, {
        type: 'vehicleReleased',
        recordId: id,
        ownerId: driverId,
        recipientIds: [driverId],
        parameters: { regNo },
      });
    }
    return getVehicle(context, id);
  });
}
