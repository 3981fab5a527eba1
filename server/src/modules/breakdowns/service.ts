import type { RequestContext } from '../../context.ts';
import { toCoordinates } from '../../domain/geography.ts';
import { clampCaptureTime } from '../../domain/time.ts';
import { createFieldProblem, ProblemError, requireRecord } from '../../http/problems.ts';
import { recordAuditEvent } from '../audit/service.ts';
import { writeOnce, type Creation } from '../replay/service.ts';
import { getOwnVehicle } from '../vehicles/access.ts';
import { changeVehicleStatus } from '../vehicles/changes.ts';
import { updateVehicleOdometer, updateVehiclePosition } from '../vehicles/queries.ts';
import { getActionableBreakdown, getBreakdownRow } from './access.ts';
import { listDriverIds, listResponsibleIds, notifyAboutBreakdown, publishBreakdownUpdate } from './changes.ts';
import { insertBreakdown, insertMessage, listMessages, updateBreakdownState } from './queries.ts';
import { getBreakdown } from './read-service.ts';
import type { Breakdown, BreakdownMessage, NewBreakdown, NewMessage } from './schemas.ts';

function submitBreakdown(context: RequestContext, input: NewBreakdown): void {
  const { database, user, now } = context;
  const vehicle = getOwnVehicle(context, input.vehicleId);
  const position = toCoordinates(input);
  if (!position && !input.locationText) {
    throw createFieldProblem('locationText', 'REQUIRED', 'locationText is required without lat and lng.');
  }
  if (vehicle.openBreakdown) {
    throw new ProblemError('BREAKDOWN_ALREADY_OPEN', `Vehicle ${vehicle.id} already has an open report.`, {
      parameters: { breakdownId: vehicle.openBreakdown.id },
    });
  }

  const createdAt = clampCaptureTime(input.capturedAt, now);
  insertBreakdown(database, {
    ...input,
    lat: position?.lat,
    lng: position?.lng,
    driverId: user.id,
    officeId: vehicle.officeId,
    previousVehicleStatus: vehicle.status,
    createdAt,
    updatedAt: now,
  });
  if (position) updateVehiclePosition(database, { ...position, id: vehicle.id, at: createdAt });
  updateVehicleOdometer(database, vehicle.id, input.odometer);
  changeVehicleStatus(context, vehicle.id, 'BrokenDown');

  const breakdown = getBreakdownRow(context, input.clientId);
  recordAuditEvent(context, { action: 'breakdown.reported', targetId: breakdown.id, targetLabel: vehicle.regNo });
  notifyAboutBreakdown(context, breakdown, 'breakdownReported', listResponsibleIds(context, breakdown));
  publishBreakdownUpdate(context, breakdown);
}

export function createBreakdown(context: RequestContext, input: NewBreakdown): Creation<Breakdown> {
  return writeOnce(context, {
    operation: 'createBreakdown',
    input,
    write: () => submitBreakdown(context, input),
    load: () => getBreakdown(context, input.clientId),
  });
}

function addMessage(context: RequestContext, breakdownId: string, { clientId, text, capturedAt }: NewMessage): void {
  const { database, user, now } = context;
  const breakdown = getActionableBreakdown(context, breakdownId, 'message');
  insertMessage(database, {
    id: clientId,
    breakdownId,
    authorId: user.id,
    text,
    at: clampCaptureTime(capturedAt, now),
  });
  updateBreakdownState(database, { ...breakdown, updatedAt: now });
  const driverIds = listDriverIds(context, breakdown);
  const recipientIds = driverIds.includes(user.id) ? listResponsibleIds(context, breakdown) : driverIds;
  notifyAboutBreakdown(context, breakdown, 'breakdownMessage', recipientIds, text);
  publishBreakdownUpdate(context, breakdown);
}

export function createMessage(
  context: RequestContext,
  breakdownId: string,
  message: NewMessage,
): Creation<BreakdownMessage> {
  return writeOnce(context, {
    operation: 'createBreakdownMessage',
    input: { ...message, breakdownId },
    write: () => addMessage(context, breakdownId, message),
    load() {
      const storedMessage = listMessages(context.database, breakdownId).find(({ id }) => id === message.clientId);
      return requireRecord(storedMessage, 'Message', message.clientId);
    },
  });
}
