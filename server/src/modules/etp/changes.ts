import type { OperationContext } from '../../context.ts';
import { publishEvent } from '../../live/publish.ts';
import { notifyUsers, toExcerpt } from '../notifications/service.ts';
import type { NotificationType } from '../notifications/types.ts';
import { listOfficialIdsInScope } from '../users/official-queries.ts';
import type { VerificationRecord } from './queries.ts';

/** Only review entries are published: an event for every clean truck would keep officials' phones fetching all day. */
export function publishReviewUpdate(context: OperationContext, verification: VerificationRecord): void {
  const { id, verdict, operatorId, officeId } = verification;
  const userIds = [operatorId, ...listOfficialIdsInScope(context.database, officeId)];
  publishEvent(context, { type: 'verification.updated', id, status: verdict }, userIds);
}

export function notifyAboutVerification(
  context: OperationContext,
  verification: VerificationRecord,
  type: NotificationType,
  recipientIds: string[],
): void {
  const { id, operatorId, passNo, seenVehicleRegNo, checkpostName, reviewNote } = verification;
  notifyUsers(context, {
    type,
    recordId: id,
    ownerId: operatorId,
    recipientIds,
    parameters: {
      passNo,
      seenVehicleRegNo,
      checkpostName,
      actorName: context.user?.fullName ?? '',
      text: toExcerpt(reviewNote ?? ''),
    },
  });
}
