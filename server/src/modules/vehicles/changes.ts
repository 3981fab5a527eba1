import type { OperationContext } from '../../context.ts';
import { publishEvent } from '../../live/publish.ts';
import { listOfficialIdsInScope } from '../users/official-queries.ts';
import { getVehicleRecord } from './access.ts';
import { updateVehicleStatus, type VehicleRecord } from './queries.ts';
import type { VehicleStatus } from './schemas.ts';

export function publishVehicleUpdate(
  context: OperationContext,
  { id, status, officeId, driverId }: VehicleRecord,
  recipientIds = [driverId, ...listOfficialIdsInScope(context.database, officeId)],
): void {
  publishEvent(context, { type: 'vehicle.updated', id, status }, recipientIds);
}

/** Stores and publishes the status. Call inside a transaction. */
export function changeVehicleStatus(context: OperationContext, id: string, status: VehicleStatus): void {
  updateVehicleStatus(context.database, { id, status, at: context.now });
  publishVehicleUpdate(context, getVehicleRecord(context, id));
}
