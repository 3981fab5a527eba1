import { randomUUID } from 'node:crypto';
import type { RequestContext } from '../../../server/src/context.ts';
import { addDuration, DAY_MS, MINUTE_MS } from '../../../server/src/domain/time.ts';
import {
  acknowledgeBreakdown,
  closeBreakdown,
  dispatchHelp,
  resolveBreakdown,
} from '../../../server/src/modules/breakdowns/action-service.ts';
import type { NewBreakdown } from '../../../server/src/modules/breakdowns/schemas.ts';
import { createBreakdown, createMessage } from '../../../server/src/modules/breakdowns/service.ts';
import { markNotificationsRead } from '../../../server/src/modules/notifications/service.ts';
import { updateUser } from '../../../server/src/modules/users/service.ts';
import { addVehicle } from '../../../server/src/modules/vehicles/admin-service.ts';
import { changeDutyStatus, recordPosition } from '../../../server/src/modules/vehicles/service.ts';
import { getUtcOffsetMinutes } from '../../../server/src/time-zone.ts';
import type { Directorate, OfficeName, StaffName } from './staff.ts';

type Report = Omit<NewBreakdown, 'clientId' | 'vehicleId'>;

const HELPER = { helperName: 'Manoj Kushwaha', helperPhone: '00000 40112' };

function toDays(minuteCount: number): number {
  return (minuteCount * MINUTE_MS) / DAY_MS;
}

function formatArrivalTime({ now, config }: RequestContext, minuteCount: number): string {
  return addDuration(now, (getUtcOffsetMinutes(now, config.timeZone) + minuteCount) * MINUTE_MS).slice(11, 16);
}

export function seedFleet({ actAs, officeIds, userIds }: Directorate): void {
  function addDemoVehicle(regNo: string, type: string, office: OfficeName, driver?: StaffName): string {
    const id = randomUUID();
    addVehicle(actAs('admin', 60), id, { regNo, type, officeId: officeIds[office] });
    if (driver) updateUser(actAs('admin', 60), userIds[driver], { vehicleId: id });
    return id;
  }

  function addPastReport(
    driver: StaffName,
    vehicleId: string,
    ageInDays: number,
    vehicleStatus: 'Available' | 'UnderRepair',
    report: Report,
  ): void {
    const id = randomUUID();
    createBreakdown(actAs(driver, ageInDays), { ...report, clientId: id, vehicleId });
    acknowledgeBreakdown(actAs('official', ageInDays - toDays(4)), id);
    dispatchHelp(actAs('official', ageInDays - toDays(15)), id, { ...HELPER, etaNote: 'In 40 minutes' });
    resolveBreakdown(actAs('official', ageInDays - toDays(95)), id, { vehicleStatus });
    closeBreakdown(actAs('official', ageInDays - toDays(120)), id);
    for (const name of [driver, 'official', 'vikram'] as const) markNotificationsRead(actAs(name), id);
  }

  const workshopVehicleId = addDemoVehicle('MP 20 BA 5508', 'Tata Sumo', 'jabalpur', 'arif');
  addPastReport('arif', workshopVehicleId, 2.2, 'UnderRepair', {
    issueType: 'electrical',
    description: 'The battery light is on and the engine will not restart.',
    odometer: 152_870,
    lat: 23.04,
    lng: 79.85,
  });

  const availableVehicleId = addDemoVehicle('MP 20 HB 4821', 'Mahindra Bolero', 'jabalpur', 'driver');
  addPastReport('driver', availableVehicleId, 20, 'Available', {
    issueType: 'tyre',
    description: 'पिछला टायर पंक्चर है और स्टेपनी में हवा नहीं है।',
    odometer: 61_240,
    locationText: 'सिहोरा रोड',
  });
  changeDutyStatus(actAs('driver', toDays(150)), availableVehicleId, { status: 'OnDuty' });
  changeDutyStatus(actAs('driver', toDays(6)), availableVehicleId, { status: 'Available', lat: 23.27, lng: 80.05 });

  const recentVehicleId = addDemoVehicle('MP 20 CC 0937', 'Mahindra Scorpio', 'jabalpur', 'arif');
  changeDutyStatus(actAs('arif', toDays(95)), recentVehicleId, { status: 'OnDuty' });
  recordPosition(actAs('arif', toDays(1)), recentVehicleId, { lat: 23.39, lng: 80.08 });

  const staleVehicleId = addDemoVehicle('MP 20 CB 2264', 'Mahindra Bolero', 'jabalpur', 'dinesh');
  changeDutyStatus(actAs('dinesh', toDays(190)), staleVehicleId, { status: 'OnDuty', lat: 23.07, lng: 80.17 });
  addDemoVehicle('MP 21 CA 1180', 'Mahindra Bolero', 'katni');

  const vehicleId = addDemoVehicle('MP 20 CA 7315', 'Tata Safari', 'jabalpur', 'suresh');
  const id = randomUUID();
  const position = { lat: 23.28, lng: 79.66 };
  const addMessage = (author: StaffName, minuteCount: number, text: string): unknown =>
    createMessage(actAs(author, toDays(minuteCount)), id, { clientId: randomUUID(), text });
  createBreakdown(actAs('suresh', toDays(44)), {
    ...position,
    clientId: id,
    vehicleId,
    issueType: 'engine',
    description: 'Temperature gauge is in the red. Coolant is low.',
    odometer: 84_312,
    locationText: 'Patan bypass',
  });
  addMessage('suresh', 43, 'Steam from the radiator. I have stopped.');
  acknowledgeBreakdown(actAs('official', toDays(39)), id);
  const etaNote = `About ${formatArrivalTime(actAs('official'), 18)}`;
  dispatchHelp(actAs('official', toDays(27)), id, { ...HELPER, etaNote });
  addMessage('official', 26, 'Manoj has left with coolant and a hose.');
  markNotificationsRead(actAs('official', toDays(26)), id);
  addMessage('suresh', 21, 'Parked safely on the left, bonnet is open.');
  recordPosition(actAs('suresh', toDays(2)), vehicleId, position);
}
