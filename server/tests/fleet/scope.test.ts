import { expect, it } from 'vitest';
import { startFleetOffice } from '../support/fleet.ts';
import { listIds } from '../support/grievances.ts';

it('limits a driver to their own vehicle and reports', async () => {
  const { driver, otherDriver } = await startFleetOffice();
  const ownReport = await driver.reportBreakdown();
  const otherReport = await otherDriver.reportBreakdown();

  expect(await listIds(driver, '/vehicles')).toEqual([driver.vehicleId]);
  expect(await listIds(driver, '/breakdowns')).toEqual([ownReport.id]);
  expect(await listIds(driver, `/breakdowns?vehicleId=${otherDriver.vehicleId}`)).toEqual([]);
  await driver.get(`/vehicles/${otherDriver.vehicleId}`).expect(403);
  await driver.get(`/breakdowns/${otherReport.id}`).expect(403);
  await driver.get('/fleet-board').expect(403);
});

it('lists no vehicle for a driver who has none', async () => {
  const { server } = await startFleetOffice();

  expect(await listIds(server.addUser(['driver']), '/vehicles')).toEqual([]);
});

it('limits an official to their office, unless they are statewide', async () => {
  const { server, driver, otherOfficial, statewideOfficial, otherOfficeId } = await startFleetOffice();
  const { id } = await driver.reportBreakdown();

  expect(await listIds(otherOfficial, '/vehicles')).toEqual([]);
  expect(await listIds(otherOfficial, '/breakdowns')).toEqual([]);
  await otherOfficial.get(`/breakdowns?officeId=${server.officeId}`).expect(403);
  await otherOfficial.get(`/breakdowns/${id}`).expect(403);
  expect(await listIds(statewideOfficial, '/breakdowns')).toEqual([id]);
  expect(await listIds(statewideOfficial, `/breakdowns?officeId=${otherOfficeId}`)).toEqual([]);
});

it.each(['/vehicles', '/breakdowns', '/fleet-board'])('forbids %s to an employee', async (route) => {
  const { server } = await startFleetOffice();

  await server.addUser(['employee']).get(route).expect(403);
});

it('sends the events of a report to its driver and to the officials in scope only', async () => {
  const { driver, otherDriver, official, otherOfficial, statewideOfficial } = await startFleetOffice();
  const users = [driver, official, statewideOfficial, otherDriver, otherOfficial];
  const sockets = await Promise.all(users.map((user) => user.openSocket()));

  const { id } = await driver.reportBreakdown();

  const expectedEvents = [
    { type: 'vehicle.updated', id: driver.vehicleId, status: 'BrokenDown' },
    { type: 'breakdown.updated', id, status: 'Reported' },
  ];
  const received = await Promise.all(sockets.map((socket) => socket.readEvents()));
  expect(received.map((events) => events.filter(({ type }) => type !== 'notification.created'))).toEqual([
    expectedEvents,
    expectedEvents,
    expectedEvents,
    [],
    [],
  ]);
});

it("sends a position to the office's officials and to no other driver", async () => {
  const { driver, otherDriver, official } = await startFleetOffice();
  const [officialSocket, driverSocket] = [await official.openSocket(), await otherDriver.openSocket()];

  await driver.post(`/vehicles/${driver.vehicleId}/position`, { lat: 23.2, lng: 80 }).expect(200);

  expect(await officialSocket.readEvents()).toEqual([
    { type: 'vehicle.updated', id: driver.vehicleId, status: 'Available' },
  ]);
  expect(await driverSocket.readEvents()).toEqual([]);
});

it('counts on Home the reports that the Open filter lists', async () => {
  const { driver, otherDriver, official } = await startFleetOffice();
  const { id } = await driver.reportBreakdown();
  await otherDriver.post(`/breakdowns/${(await otherDriver.reportBreakdown()).id}/withdraw`).expect(200);

  const { body } = await official.get('/home').expect(200);

  expect(await listIds(official, '/breakdowns?status=Open')).toEqual([id]);
  expect(body.fleet).toMatchObject({ vehicleCount: 2, openBreakdownCount: 1, latestBreakdown: { id } });
});
