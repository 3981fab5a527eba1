import type { OperationContext } from '../../context.ts';
import { createFieldProblem } from '../../http/problems.ts';
import { findCheckpost } from '../checkposts/queries.ts';
import { assertActiveOffice } from '../offices/service.ts';
import { findVehicle } from '../vehicles/queries.ts';
import { findActiveOfficial } from './official-queries.ts';
import type { User, UserFields } from './schemas.ts';

/** Checks the links that differ from `currentUser`, so that a link to a since deactivated record blocks no edit. */
export function assertValidLinks(
  context: OperationContext,
  userId: string,
  fields: UserFields,
  currentUser?: User,
): void {
  const { database } = context;
  const { officeId, checkpostId, vehicleId, approverId } = fields;
  if (officeId !== currentUser?.officeId) assertActiveOffice(context, officeId);

  if (checkpostId && checkpostId !== currentUser?.checkpostId && !findCheckpost(database, checkpostId)?.active) {
    throw createFieldProblem('checkpostId', 'INVALID', `checkpostId ${checkpostId} is not an active checkpost.`);
  }
  if (vehicleId && vehicleId !== currentUser?.vehicleId) {
    const vehicle = findVehicle(database, vehicleId);
    if (!vehicle?.active)
      throw createFieldProblem('vehicleId', 'INVALID', `vehicleId ${vehicleId} is not an active vehicle.`);
    if (vehicle.driverId) throw createFieldProblem('vehicleId', 'ALREADY_EXISTS', `Vehicle ${vehicleId} has a driver.`);
  }
  if (
    approverId &&
    approverId !== currentUser?.approverId &&
    (approverId === userId || !findActiveOfficial(database, approverId))
  ) {
    throw createFieldProblem('approverId', 'INVALID', `approverId ${approverId} must be another active official.`);
  }
}
