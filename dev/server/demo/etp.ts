import { randomUUID } from 'node:crypto';
import type { RequestContext } from '../../../server/src/context.ts';
import { addDuration, DAY_MS, HOUR_MS } from '../../../server/src/domain/time.ts';
import { addCheckpost } from '../../../server/src/modules/checkposts/service.ts';
import type { PassFields } from '../../../server/src/modules/etp/pass-schemas.ts';
import { upsertPasses } from '../../../server/src/modules/etp/pass-service.ts';
import type { Observation } from '../../../server/src/modules/etp/schemas.ts';
import { closeReview, createVerification } from '../../../server/src/modules/etp/service.ts';
import { markNotificationsRead } from '../../../server/src/modules/notifications/service.ts';
import { addUser, updateUser } from '../../../server/src/modules/users/service.ts';
import { getDayStart, toLocalDate } from '../../../server/src/time-zone.ts';
import { DEMO_PASSES, getRoutinePass, type DemoPass } from './passes.ts';
import type { Directorate } from './staff.ts';

const CHECKPOSTS = {
  bargi: { name: 'Bargi checkpost', office: 'jabalpur', lat: 22.99, lng: 79.87, operatorName: undefined },
  shahpura: { name: 'Shahpura checkpost', office: 'jabalpur', lat: 23.14, lng: 79.66, operatorName: 'Mohan Lodhi' },
  sihora: { name: 'Sihora checkpost', office: 'jabalpur', lat: 23.49, lng: 80.11, operatorName: 'Rekha Uikey' },
  katangi: { name: 'Katangi checkpost', office: 'jabalpur', lat: 23.44, lng: 79.8, operatorName: 'Ajay Chouksey' },
} as const;

type CheckpostName = keyof typeof CHECKPOSTS;
type Posting = { id: string; checkpostId: string };

const ROUTINE_CHECKPOSTS: CheckpostName[] = ['bargi', 'shahpura', 'bargi', 'sihora', 'bargi', 'katangi'];
const EARLIER_TRUCK_COUNT = 42;
const TODAY_TRUCK_COUNT = 36;

/** What the operator records differently from the pass, by the index of the truck. */
const IRREGULARITIES: Record<number, (pass: DemoPass) => Partial<Observation>> = {
  8: () => ({ observedQuantityTonnes: 36 }),
  23: () => ({ seenVehicleRegNo: 'MP 20 HB 7710' }),
  52: () => ({ isFlaggedByOperator: true, remark: 'The load is murum, not the mineral on the pass.' }),
  63: () => ({ seenVehicleRegNo: 'MP 21 HA 8458', remark: 'Driver says the truck was changed after a puncture.' }),
  70: () => ({ passNo: 'ETP-2027-081406' }),
  74: ({ quantityTonnes }) => ({ observedQuantityTonnes: quantityTonnes * 1.2 }),
};

function seedCheckposts({ actAs, officeIds, userIds }: Directorate): Record<CheckpostName, Posting> {
  const context = actAs('admin', 40);
  const postings = Object.entries(CHECKPOSTS).map(([key, { office, operatorName, ...fields }], index) => {
    const posting = { id: operatorName ? randomUUID() : userIds.operator, checkpostId: randomUUID() };
    const { checkpostId } = posting;
    addCheckpost(context, checkpostId, { ...fields, district: 'Jabalpur', officeId: officeIds[office] });
    if (!operatorName) updateUser(context, posting.id, { checkpostId });
    else {
      addUser(context, posting.id, {
        employeeCode: `DGM-3024${index}`,
        fullName: operatorName,
        roles: ['employee', 'checkpost'],
        officeId: officeIds[office],
        approverId: userIds.official,
        checkpostId,
      });
    }
    return [key, posting];
  });
  return Object.fromEntries(postings);
}

function toPassFields({ hoursLeft, ...pass }: DemoPass, at: string): PassFields {
  return {
    ...pass,
    issuedAt: addDuration(at, (hoursLeft - 8) * HOUR_MS),
    validUntil: addDuration(at, hoursLeft * HOUR_MS),
  };
}

/** Spreads the earlier trucks over two weeks, and today's over the part of the last six hours that is today. */
function getTruckTime({ now, config }: RequestContext, index: number): string {
  const dayStart = getDayStart(toLocalDate(now, config.timeZone), config.timeZone);
  if (index < EARLIER_TRUCK_COUNT) {
    return addDuration(dayStart, (Math.floor(index / 3) - 14) * DAY_MS + (9.2 + (index % 3) * 2.7) * HOUR_MS);
  }
  const durationMs = Math.min(Date.parse(now) - Date.parse(dayStart), 6 * HOUR_MS);
  const remainingCount = EARLIER_TRUCK_COUNT + TODAY_TRUCK_COUNT - index;
  return addDuration(now, -Math.floor((durationMs * remainingCount) / (TODAY_TRUCK_COUNT + 1)));
}

export function seedEtp(directorate: Directorate): void {
  const postings = seedCheckposts(directorate);
  const context = directorate.actAs('operator');

  function recordTruck(checkpost: CheckpostName, pass: DemoPass, now: string, changes?: Partial<Observation>): string {
    upsertPasses({ ...context, now }, [toPassFields(pass, now)]);
    const observation = { passNo: pass.passNo, seenVehicleRegNo: pass.vehicleRegNo, ...changes };
    const user = { ...context.user, ...postings[checkpost] };
    return createVerification({ ...context, now, user }, { ...observation, clientId: randomUUID() }).record.id;
  }

  for (let index = 0; index < EARLIER_TRUCK_COUNT + TODAY_TRUCK_COUNT; index += 1) {
    const pass = getRoutinePass(index);
    const at = getTruckTime(context, index);
    const changes = {
      observedQuantityTonnes: pass.quantityTonnes + 0.2 * (index % 4),
      ...IRREGULARITIES[index]?.(pass),
    };
    const id = recordTruck(ROUTINE_CHECKPOSTS[index % ROUTINE_CHECKPOSTS.length] ?? 'bargi', pass, at, changes);
    if (index < EARLIER_TRUCK_COUNT && index in IRREGULARITIES) {
      const reviewContext = { ...directorate.actAs('official'), now: addDuration(at, 3 * HOUR_MS) };
      closeReview(reviewContext, id, 'Penalty notice issued to the lease holder.');
      markNotificationsRead(reviewContext, id);
      markNotificationsRead(context, id);
    }
  }
  recordTruck('shahpura', DEMO_PASSES.used, getTruckTime(context, EARLIER_TRUCK_COUNT + TODAY_TRUCK_COUNT / 2));
  upsertPasses(
    context,
    Object.values<DemoPass>(DEMO_PASSES).map((pass) => toPassFields(pass, context.now)),
  );
}
