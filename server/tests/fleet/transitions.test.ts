import { expect, it } from 'vitest';
import { HELPER, startFleetOffice } from '../support/fleet.ts';
import { listNotificationTypes } from '../support/grievances.ts';

const BODIES: Record<string, object> = { dispatch: HELPER, helper: HELPER, resolve: { vehicleStatus: 'Available' } };

async function startReport(completedActions: string[] = []) {
  const office = await startFleetOffice();
  const { id } = await office.driver.reportBreakdown();
  const takeAction = (action: string, body = BODIES[action]) =>
    (action === 'withdraw' ? office.driver : office.official).post(`/breakdowns/${id}/${action}`, body);
  for (const action of completedActions) await takeAction(action).expect(200);
  return { ...office, id, takeAction };
}

it.each([
  [[], 'acknowledge', 'Acknowledged'],
  [[], 'dispatch', 'Dispatched'],
  [['acknowledge'], 'dispatch', 'Dispatched'],
  [[], 'resolve', 'Resolved'],
  [['acknowledge'], 'resolve', 'Resolved'],
  [['dispatch'], 'resolve', 'Resolved'],
  [['resolve'], 'close', 'Closed'],
  [[], 'withdraw', 'Closed'],
  [['acknowledge'], 'withdraw', 'Closed'],
])('after %j, %s gives %s', async (completedActions, action, status) => {
  const { takeAction } = await startReport(completedActions);

  expect((await takeAction(action).expect(200)).body.status).toBe(status);
});

it.each([
  [[], 'close'],
  [[], 'helper'],
  [['dispatch'], 'close'],
  [['dispatch'], 'dispatch'],
  [['dispatch'], 'acknowledge'],
  [['dispatch'], 'withdraw'],
  [['resolve'], 'resolve'],
  [['withdraw'], 'dispatch'],
])('after %j, %s is refused', async (completedActions, action) => {
  const { takeAction } = await startReport(completedActions);

  expect((await takeAction(action).expect(409)).body.code).toBe('INVALID_STATE');
});

it.each(['acknowledge', 'dispatch', 'helper', 'resolve', 'close'])(
  'forbids %s to the driver and to another office',
  async (action) => {
    const { id, driver, otherOfficial } = await startReport();

    await driver.post(`/breakdowns/${id}/${action}`, BODIES[action]).expect(403);
    await otherOfficial.post(`/breakdowns/${id}/${action}`, BODIES[action]).expect(403);
  },
);

it('forbids withdrawal to an official and to another driver', async () => {
  const { id, official, otherDriver } = await startReport();

  await official.post(`/breakdowns/${id}/withdraw`).expect(403);
  await otherDriver.post(`/breakdowns/${id}/withdraw`).expect(403);
});

it.each([
  ['dispatch', { ...HELPER, helperName: ' ' }, 'helperName'],
  ['dispatch', { ...HELPER, etaNote: '' }, 'etaNote'],
  ['helper', { ...HELPER, helperPhone: 'call me' }, 'helperPhone'],
  ['resolve', { vehicleStatus: 'OnDuty' }, 'vehicleStatus'],
])('refuses %s with %j', async (action, body, field) => {
  const { takeAction } = await startReport();

  expect((await takeAction(action, body).expect(422)).body.errors[0].field).toBe(field);
});

it("drops the earlier helper's phone number when the helper changes", async () => {
  const { takeAction } = await startReport(['dispatch']);

  const { body } = await takeAction('helper', { helperName: 'Tow truck', etaNote: '12:30' }).expect(200);

  expect(body).toMatchObject({ status: 'Dispatched', helperName: 'Tow truck', etaNote: '12:30', helperPhone: null });
});

it.each(['Available', 'UnderRepair'])('resolving sets the vehicle to %s', async (vehicleStatus) => {
  const { driver, takeAction } = await startReport();

  await takeAction('resolve', { vehicleStatus }).expect(200);

  expect(await driver.getVehicle()).toMatchObject({ status: vehicleStatus, openBreakdown: null });
});

it('withdrawing restores the previous status of the vehicle', async () => {
  const { driver } = await startFleetOffice();
  await driver.post(`/vehicles/${driver.vehicleId}/status`, { status: 'OnDuty' }).expect(200);
  const { id } = await driver.reportBreakdown();

  await driver.post(`/breakdowns/${id}/withdraw`).expect(200);

  expect((await driver.getVehicle()).status).toBe('OnDuty');
});

it('closing an earlier report leaves a newer breakdown in force', async () => {
  const { driver, takeAction } = await startReport(['resolve']);
  await driver.reportBreakdown();

  await takeAction('close').expect(200);

  expect((await driver.getVehicle()).status).toBe('BrokenDown');
});

it('notifies the driver of each step', async () => {
  const { driver } = await startReport(['acknowledge', 'dispatch', 'resolve', 'close']);

  expect(await listNotificationTypes(driver)).toEqual([
    'breakdownClosed',
    'breakdownResolved',
    'breakdownDispatched',
    'breakdownAcknowledged',
  ]);
});

it('notifies the officials of a withdrawal', async () => {
  const { official } = await startReport(['withdraw']);

  expect(await listNotificationTypes(official)).toEqual(['breakdownWithdrawn', 'breakdownReported']);
});
