import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startFleetOffice } from '../support/fleet.ts';
import { listIds, listNotificationTypes } from '../support/grievances.ts';
import { START_TIME } from '../support/test-server.ts';

async function startRepair() {
  const office = await startFleetOffice();
  const { id } = await office.driver.reportBreakdown();
  await office.official.post(`/breakdowns/${id}/resolve`, { vehicleStatus: 'UnderRepair' }).expect(200);
  return { ...office, route: `/vehicles/${office.driver.vehicleId}` };
}

describe('status and position', () => {
  it('stores the position with a status change', async () => {
    const { driver } = await startFleetOffice();

    const { body } = await driver.post(`/vehicles/${driver.vehicleId}/status`, {
      status: 'OnDuty',
      lat: 23.2,
      lng: 80,
    });

    expect(body).toMatchObject({ status: 'OnDuty', lastLat: 23.2, lastLng: 80, positionAt: START_TIME });
  });

  it.each([
    ['status', { status: 'BrokenDown' }],
    ['status', { status: 'UnderRepair' }],
    ['position', { lat: 23.2 }],
  ])('refuses %s with %j', async (action, body) => {
    const { driver } = await startFleetOffice();

    await driver.post(`/vehicles/${driver.vehicleId}/${action}`, body).expect(422);
  });

  it.each(['status', 'position'])("forbids %s to anyone but the vehicle's driver", async (action) => {
    const { driver, otherDriver, official } = await startFleetOffice();
    const body = { status: 'OnDuty', lat: 23.2, lng: 80 };

    await otherDriver.post(`/vehicles/${driver.vehicleId}/${action}`, body).expect(403);
    await official.post(`/vehicles/${driver.vehicleId}/${action}`, body).expect(403);
  });

  it('keeps a driver from leaving BrokenDown', async () => {
    const { driver } = await startFleetOffice();
    await driver.reportBreakdown();

    await driver.post(`/vehicles/${driver.vehicleId}/status`, { status: 'Available' }).expect(409);
  });

  it('keeps a driver and another office from ending a repair', async () => {
    const { route, driver, otherOfficial } = await startRepair();

    await driver.post(`${route}/status`, { status: 'Available' }).expect(409);
    await driver.post(`${route}/release`).expect(403);
    await otherOfficial.post(`${route}/release`).expect(403);
  });

  it('lets an official release a vehicle once', async () => {
    const { route, official } = await startRepair();

    expect((await official.post(`${route}/release`).expect(200)).body.status).toBe('Available');

    await official.post(`${route}/release`).expect(409);
  });

  it('notifies the driver of a release', async () => {
    const { route, driver, official } = await startRepair();

    await official.post(`${route}/release`).expect(200);

    expect((await listNotificationTypes(driver))[0]).toBe('vehicleReleased');
  });
});

describe('fleet board', () => {
  it('pages broken-down vehicles first', async () => {
    const { driver, otherDriver, official } = await startFleetOffice();
    await driver.reportBreakdown();

    const { body: firstPage } = await official.get('/vehicles?limit=1');

    expect(firstPage.items).toMatchObject([{ id: driver.vehicleId }]);
    expect(await listIds(official, `/vehicles?cursor=${firstPage.nextCursor}`)).toEqual([otherDriver.vehicleId]);
  });

  it('filters and counts by status', async () => {
    const { driver, official } = await startFleetOffice();
    await driver.reportBreakdown();

    const { body } = await official.get('/fleet-board').expect(200);

    expect(await listIds(official, '/vehicles?status=BrokenDown')).toEqual([driver.vehicleId]);
    expect(body.counts).toEqual({ Available: 1, OnDuty: 0, BrokenDown: 1, UnderRepair: 0 });
  });

  it('searches a registration without regard to separators', async () => {
    const { driver, official } = await startFleetOffice();

    expect(await listIds(official, '/vehicles?search=hb-48')).toEqual([driver.vehicleId]);
  });
});

describe('administration', () => {
  const buildVehicle = (officeId: string, fields = {}) => ({
    clientId: randomUUID(),
    regNo: 'mp 20 cc 0937',
    type: 'Jeep',
    officeId,
    ...fields,
  });

  it('creates an available vehicle with no driver', async () => {
    const { server, admin } = await startFleetOffice();

    const { body } = await admin.post('/admin/vehicles', buildVehicle(server.officeId)).expect(201);

    expect(body).toMatchObject({ regNo: 'MP 20 CC 0937', status: 'Available', driverId: null, active: true });
  });

  it.each([
    [{ regNo: 'mp20-hb-4821' }, { field: 'regNo', code: 'ALREADY_EXISTS' }],
    [{ regNo: '--' }, { field: 'regNo', code: 'INVALID' }],
    [{ officeId: randomUUID() }, { field: 'officeId', code: 'INVALID' }],
  ])('refuses %j', async (fields, error) => {
    const { server, admin } = await startFleetOffice();

    const { body } = await admin.post('/admin/vehicles', buildVehicle(server.officeId, fields)).expect(422);

    expect(body.errors).toEqual([error]);
  });

  it('is forbidden to an official', async () => {
    const { server, driver, official } = await startFleetOffice();

    await official.get('/admin/vehicles').expect(403);
    await official.get(`/admin/vehicles/${driver.vehicleId}`).expect(403);
    await official.post('/admin/vehicles', buildVehicle(server.officeId)).expect(403);
    await official.patch(`/admin/vehicles/${driver.vehicleId}`, { type: 'Van' }).expect(403);
  });

  it("derives driverId from the user's vehicleId", async () => {
    const { driver, admin } = await startFleetOffice();

    const { body } = await admin.get(`/admin/vehicles/${driver.vehicleId}`).expect(200);

    expect(body.driverId).toBe(driver.id);
  });

  it('leaves out the position', async () => {
    const { driver, admin } = await startFleetOffice();

    const { body } = await admin.get(`/admin/vehicles/${driver.vehicleId}`).expect(200);

    expect(body).not.toHaveProperty('lastLat');
  });

  it('takes a deactivated vehicle off the board and from its driver', async () => {
    const { driver, otherDriver, official, admin } = await startFleetOffice();

    await admin.patch(`/admin/vehicles/${driver.vehicleId}`, { active: false }).expect(200);

    expect(await listIds(official, '/vehicles')).toEqual([otherDriver.vehicleId]);
    expect(await listIds(admin, '/admin/vehicles')).toEqual([otherDriver.vehicleId, driver.vehicleId]);
    expect((await driver.get('/me')).body.vehicleId).toBeNull();
  });

  it('refuses to deactivate or transfer a vehicle with an open report', async () => {
    const { driver, admin, otherOfficeId } = await startFleetOffice();
    await driver.reportBreakdown();

    await admin.patch(`/admin/vehicles/${driver.vehicleId}`, { active: false }).expect(409);
    await admin.patch(`/admin/vehicles/${driver.vehicleId}`, { officeId: otherOfficeId }).expect(409);
  });

  it('leaves earlier reports with the earlier office after a transfer', async () => {
    const { driver, admin, official, otherOfficial, otherOfficeId } = await startRepair();

    await admin.patch(`/admin/vehicles/${driver.vehicleId}`, { officeId: otherOfficeId }).expect(200);

    expect(await listIds(official, '/breakdowns')).toHaveLength(1);
    expect(await listIds(otherOfficial, '/breakdowns')).toEqual([]);
  });
});
